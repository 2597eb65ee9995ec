/** The centre of the development server's sample data. */
export const CHICAGO = { lat: 41.8865, lng: -87.6555 };
export const LONDON = { lat: 51.5072, lng: -0.1276 };
