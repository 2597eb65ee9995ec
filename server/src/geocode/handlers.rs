use std::ops::RangeInclusive;

use super::schema::{GeocodeQuery, GeocodeResultList};
use super::{find_nearest_town, geocode_query};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Query};
use crate::geometry::{Coordinate, CoordinateQuery};

const QUERY_LENGTHS: RangeInclusive<usize> = 2..=100;

#[utoipa::path(get, path = "/geocode", params(GeocodeQuery), responses((status = 200, body = GeocodeResultList)))]
pub async fn search_towns(Query(query): Query<GeocodeQuery>) -> ApiResult<Json<GeocodeResultList>> {
    let text = query.q.trim();
    let length = text.chars().count();
    if !QUERY_LENGTHS.contains(&length) {
        let message =
            format!("q has length {length}; expected {} to {} characters", QUERY_LENGTHS.start(), QUERY_LENGTHS.end());
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    }
    let origin = match (query.lat, query.lng) {
        (Some(lat), Some(lng)) => Some(Coordinate::new(lat, lng)),
        (None, None) => None,
        _ => return Err(ApiError::new(ErrorCode::InvalidRequest, "lat and lng must be given together")),
    };
    Ok(Json(GeocodeResultList { results: geocode_query(text, origin) }))
}

#[utoipa::path(
    get,
    path = "/geocode/nearest",
    params(CoordinateQuery),
    responses((status = 200, body = GeocodeResultList))
)]
pub async fn get_nearest_town(Query(query): Query<CoordinateQuery>) -> Json<GeocodeResultList> {
    Json(GeocodeResultList { results: find_nearest_town(query.into()).into_iter().collect() })
}
