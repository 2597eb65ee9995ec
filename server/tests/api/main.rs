//! API tests: the real router over HTTP, on one PostgreSQL database per test.

mod alerts;
mod auth;
mod compression;
mod errors;
mod feeds;
mod geocode;
mod incidents;
mod live;
mod openapi;
mod process;
mod profile;
mod radar;
mod route;
mod support;
mod weather;
