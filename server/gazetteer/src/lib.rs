//! Search over the bundled GeoNames towns.
