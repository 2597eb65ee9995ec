import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** A link that matches no screen opens the Map. */
export default function NotFoundRoute(): ReactElement {
  return <Redirect href="/" />;
}
