mod nearest;
mod routes;
mod search;
