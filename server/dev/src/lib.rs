//! Fakes and sample data for the development server and the tests. None of it is part of `ambermile-server`.

pub mod clock;
pub mod config;
pub mod database;
pub mod mail;
pub mod oidc;
pub mod routes;
pub mod samples;
