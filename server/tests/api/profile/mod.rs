mod deletion;
mod display_name;
mod own_incidents;
