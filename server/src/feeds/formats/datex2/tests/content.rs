use super::*;
use crate::incidents::schema::IncidentType;

fn build_comment(comment_type: &str, text: &str) -> String {
    format!(
        "<generalPublicComment>
            <comment><values><value>{text}</value></values></comment><commentType>{comment_type}</commentType>
        </generalPublicComment>"
    )
}

fn parse_closure_for(vehicles: &str) -> ProviderRecord {
    let condition = format!("<forVehiclesWithCharacteristicsOf>{vehicles}</forVehiclesWithCharacteristicsOf>");
    parse_record(Record { content: &(condition + CLOSURE.content), ..CLOSURE })
}

fn read_description(content: &str) -> String {
    parse_record(Record { class: "GenericSituationRecord", content, ..ROADWORKS }).description.unwrap()
}

#[test]
fn maps_each_record_to_its_incident_type() {
    use IncidentType::*;
    let cases = [
        ("Accident", "", Accident),
        (CLOSURE.class, CLOSURE.content, Closure),
        ("VehicleObstruction", "<vehicleObstructionType>brokenDownBus</vehicleObstructionType>", StalledVehicle),
        ("VehicleObstruction", "<vehicleObstructionType>other</vehicleObstructionType>", Other),
        ("EnvironmentalObstruction", "<environmentalObstructionType>flooding</environmentalObstructionType>", Ponding),
        ("Obstruction", "<infrastructureDamageType>damagedRoadSurface</infrastructureDamageType>", Pothole),
        ("GeneralObstruction", "<obstructionType>shedLoad</obstructionType>", Debris),
        ("AbnormalTraffic", "", HeavyTraffic),
        ("ConstructionWorks", "", Construction),
        ("PublicEvent", "", Event),
    ];

    for (class, content, expected) in cases {
        assert_eq!(parse_record(Record { class, content, ..ROADWORKS }).incident_type, expected, "{class} {content}");
    }
}

#[test]
fn cause_gives_the_type_of_a_generic_record() {
    let content = "<cause><detailedCauseType><obstructionType>shedLoad</obstructionType></detailedCauseType></cause>";

    let record = parse_record(Record { class: "GenericSituationRecord", content, ..ROADWORKS });

    assert_eq!(record.incident_type, IncidentType::Debris);
}

#[test]
fn queue_caused_by_an_accident_is_heavy_traffic() {
    let content = "<cause><causeType>accident</causeType></cause>";

    let record = parse_record(Record { class: "AbnormalTraffic", content, ..ROADWORKS });

    assert_eq!(record.incident_type, IncidentType::HeavyTraffic);
}

#[test]
fn closure_for_any_vehicle_is_a_closure() {
    assert_eq!(parse_closure_for("<vehicleType>anyVehicle</vehicleType>").incident_type, IncidentType::Closure);
}

#[test]
fn closure_for_tall_vehicles_is_not_a_closure() {
    let record = parse_closure_for("<heightCharacteristic><vehicleHeight>4.5</vehicleHeight></heightCharacteristic>");

    assert_eq!(record.incident_type, IncidentType::Other);
    assert_eq!(record.description.unwrap(), "Road closed for some vehicles");
}

#[test]
fn situation_is_one_incident_typed_by_its_most_serious_record() {
    assert_eq!(parse_situation(&[ROADWORKS, CLOSURE]).into_only_record().incident_type, IncidentType::Closure);
}

#[test]
fn description_omits_internal_notes_and_type_codes() {
    let comments = [("other", "TYPE : GDP"), ("internalNote", "Call the depot"), ("description", "Use the left lane")];

    assert_eq!(read_description(&comments.map(|(kind, text)| build_comment(kind, text)).concat()), "Use the left lane");
}

#[test]
fn description_joins_distinct_comments() {
    let comments = ["Resurfacing", "Lights.|Expect delays.", "Resurfacing"].map(|text| build_comment("other", text));

    assert_eq!(read_description(&comments.concat()), "Resurfacing. Lights. Expect delays.");
}

#[test]
fn description_ends_with_an_english_summary() {
    let record = parse_record(Record { content: &build_comment("other", "Wegwerk"), ..ROADWORKS });

    assert_eq!(record.description.unwrap(), "Wegwerk. Maintenance works");
}

#[test]
fn description_is_generated_without_a_comment() {
    let content = format!("<cause><causeType>roadMaintenance</causeType></cause>{}", CLOSURE.content);
    let location = format!("<roadName>A-7</roadName>{}", CLOSURE.location);

    let record = parse_record(Record { content: &content, location: &location, ..CLOSURE });

    assert_eq!(record.description.unwrap(), "Road maintenance, road closed (A-7)");
}
