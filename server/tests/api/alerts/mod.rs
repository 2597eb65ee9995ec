mod areas;
mod availability;
mod fixtures;
mod messages;
mod real_samples;
