//! A band of snow that runs from north-west to south-east over Chicago and clears within three hours. Frost and fog
//! lie along its south-western edge, with wind and heavy rain further out.

use std::f64::consts::FRAC_1_SQRT_2;

use ambermile_server::geometry::Coordinate;
use ambermile_server::weather::StepValues;
use ambermile_server::weather::schema::PrecipitationType;

use crate::samples::measure_offset_km;

/// Returns the weather `hour` hours after the current clock hour.
pub fn compute_values(coordinate: Coordinate, hour: i64) -> StepValues {
    let (east_km, north_km) = measure_offset_km(coordinate);
    let north_east_km = (east_km + north_km) * FRAC_1_SQRT_2;
    let is_within = |radius_km: f64, [east, north]: [f64; 2]| (east_km - east).hypot(north_km - north) < radius_km;
    // Each series lists hours 0 to 4; later hours repeat the last value.
    let select = |series: [f32; 5]| Some(series[hour.clamp(0, 4) as usize]);

    let overcast = StepValues {
        temp_c: select([-0.6, -0.6, 1.2, 3.0, 3.9]),
        humidity_percent: select([78.0, 78.0, 74.0, 68.0, 62.0]),
        visibility_m: select([12_000.0, 12_000.0, 14_000.0, 16_000.0, 20_000.0]),
        wind_ms: select([5.4, 5.8, 5.4, 4.8, 4.0]),
        gust_ms: select([8.0, 8.5, 8.0, 7.0, 6.0]),
        wind_deg: Some(315.0),
        cloud_cover_percent: select([100.0, 100.0, 90.0, 45.0, 20.0]),
        precipitation_rate_mm_h: Some(0.0),
        precipitation_type: None,
    };
    if (-1.5..40.0).contains(&north_east_km) && is_within(220.0, [0.0, 0.0]) {
        StepValues {
            temp_c: select([-2.2, -2.8, 0.6, 2.8, 3.6]),
            humidity_percent: select([88.0, 89.0, 82.0, 72.0, 64.0]),
            visibility_m: select([2400.0, 1800.0, 6000.0, 14_000.0, 20_000.0]),
            wind_ms: select([8.0, 8.5, 7.0, 5.5, 4.5]),
            gust_ms: select([11.0, 12.0, 10.0, 8.0, 6.5]),
            precipitation_rate_mm_h: select([0.9, 0.9, 1.6, 0.0, 0.0]),
            precipitation_type: (hour <= 2).then_some(PrecipitationType::Snow),
            ..overcast
        }
    } else if is_within(2.5, [-4.0, -5.5]) || is_within(22.0, [-60.0, -75.0]) {
        StepValues {
            temp_c: select([0.6, 0.6, 1.4, 3.0, 3.9]),
            humidity_percent: select([99.0, 99.0, 92.0, 78.0, 66.0]),
            visibility_m: select([400.0, 600.0, 3000.0, 12_000.0, 20_000.0]),
            ..overcast
        }
    } else if (-5.0..0.0).contains(&north_east_km) {
        StepValues { humidity_percent: select([93.0, 93.0, 84.0, 72.0, 64.0]), ..overcast }
    } else if is_within(35.0, [-105.0, 5.0]) {
        StepValues {
            wind_ms: select([14.5, 15.0, 12.0, 9.0, 7.0]),
            gust_ms: select([20.0, 21.0, 17.0, 13.0, 10.0]),
            ..overcast
        }
    } else if is_within(45.0, [55.0, -150.0]) {
        StepValues {
            temp_c: select([4.0, 4.0, 4.5, 5.0, 5.5]),
            humidity_percent: select([96.0, 96.0, 94.0, 85.0, 75.0]),
            visibility_m: select([4000.0, 3000.0, 4000.0, 12_000.0, 20_000.0]),
            precipitation_rate_mm_h: select([4.0, 4.0, 7.0, 1.5, 0.0]),
            precipitation_type: (hour <= 3).then_some(PrecipitationType::Rain),
            ..overcast
        }
    } else {
        overcast
    }
}
