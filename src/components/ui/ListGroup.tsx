import { Children, Fragment, isValidElement, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { Section, type SectionProps } from './Section';

/** A card with a divider between its direct children. */
export function ListGroup({ title, footer, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section title={title} footer={footer}>
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
