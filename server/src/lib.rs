//! The Ambermile server: incidents, accounts and driving weather over HTTP and WebSocket.

pub mod alerts;
pub mod auth;
pub mod clock;
pub mod config;
pub mod coverage;
pub mod database;
pub mod entity;
pub mod error;
pub mod extract;
pub mod feeds;
pub mod geocode;
pub mod geometry;
pub mod incidents;
pub mod jobs;
pub mod live;
pub mod notifications;
pub mod profile;
pub mod radar;
pub mod rate_limit;
pub mod route;
pub mod router;
pub mod serve;
pub mod state;
pub mod telemetry;
pub mod text;
pub mod weather;
