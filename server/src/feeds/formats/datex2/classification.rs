//! Maps a situation record's class, subtypes and cause to an incident type and to words.

use itertools::chain;
use roxmltree::Node;

use super::xml::NodeExt;
use crate::incidents::schema::IncidentType;

const CLOSURE_TERMS: &[&str] = &["roadClosed", "carriagewayClosures", "closedPermanentlyForTheWinter"];

/// In order of precedence. Capitalised terms are classes; the others are subtypes and causes.
const TERMS_BY_TYPE: [(IncidentType, &[&str]); 9] = [
    (IncidentType::Accident, &["Accident", "accident"]),
    (IncidentType::Closure, CLOSURE_TERMS),
    (
        IncidentType::StalledVehicle,
        &["brokenDownVehicle", "brokenDownBus", "brokenDownHeavyLorry", "vehicleStuck", "abandonedVehicle"],
    ),
    (IncidentType::Ponding, &["flooding", "flashFloods", "surfaceWater"]),
    (IncidentType::Pothole, &["damagedRoadSurface", "roadSurfaceInPoorCondition"]),
    (
        IncidentType::Debris,
        &["objectOnTheRoad", "obstructionOnTheRoad", "shedLoad", "spillageOnTheRoad", "rockfalls", "fallenTrees"],
    ),
    (IncidentType::HeavyTraffic, &["AbnormalTraffic", "abnormalTraffic"]),
    (IncidentType::Construction, &["MaintenanceWorks", "ConstructionWorks", "roadMaintenance", "constructionWork"]),
    (IncidentType::Event, &["PublicEvent", "publicEvent"]),
];

/// The enumeration values that say what a record is about.
pub struct Terms<'a> {
    class: Option<&'a str>,
    subtypes: Vec<&'a str>,
    /// From general to specific.
    causes: Vec<&'a str>,
    applies_to_all_vehicles: bool,
}

impl<'a> Terms<'a> {
    pub fn from_record(record: Node<'a, 'a>) -> Self {
        let mut vehicle_conditions = record
            .list_children("forVehiclesWithCharacteristicsOf")
            .flat_map(|node| node.children())
            .filter(Node::is_element);
        Self {
            class: record.read_class(),
            subtypes: read_type_values(record.children()),
            causes: read_type_values(record.list_children("cause").flat_map(|cause| cause.descendants())),
            applies_to_all_vehicles: vehicle_conditions.all(|condition| condition.read_text() == Some("anyVehicle")),
        }
    }

    /// The cause decides only if the record's own class and subtypes map to nothing.
    pub fn classify_record(&self) -> IncidentType {
        let subtypes = self.subtypes.iter().copied().filter(|subtype| !self.is_partial_closure(subtype));
        let own_terms: Vec<_> = chain(self.class, subtypes).collect();
        find_incident_type(&own_terms).or_else(|| find_incident_type(&self.causes)).unwrap_or(IncidentType::Other)
    }

    /// Returns lower-case phrases such as "roadworks" and "lane closures".
    pub fn list_labels(&self) -> Vec<String> {
        let terms: Vec<_> = chain(self.causes.last(), &self.subtypes).collect();
        if terms.is_empty() {
            return self
                .class
                .filter(|class| *class != "GenericSituationRecord")
                .map(split_camel_case)
                .into_iter()
                .collect();
        }
        let qualify_term = |term| if self.is_partial_closure(term) { " for some vehicles" } else { "" };
        terms.into_iter().map(|term| split_camel_case(term) + qualify_term(term)).collect()
    }

    fn is_partial_closure(&self, term: &str) -> bool {
        CLOSURE_TERMS.contains(&term) && !self.applies_to_all_vehicles
    }
}

/// Lower values take precedence when a situation has several records.
pub fn get_precedence(incident_type: IncidentType) -> usize {
    TERMS_BY_TYPE.iter().take_while(|(row_type, _)| *row_type != incident_type).count()
}

fn find_incident_type(terms: &[&str]) -> Option<IncidentType> {
    let row = TERMS_BY_TYPE.iter().find(|(_, row_terms)| terms.iter().any(|term| row_terms.contains(term)));
    row.map(|(incident_type, _)| *incident_type)
}

/// Reads elements such as `accidentType`, without the values that say nothing.
fn read_type_values<'a>(nodes: impl Iterator<Item = Node<'a, 'a>>) -> Vec<&'a str> {
    nodes
        .filter(|node| node.local_name().ends_with("Type"))
        .filter_map(|node| node.attribute("_extendedValue").or(node.read_text()))
        .filter(|value| !matches!(*value, "other" | "unknown" | "_extended"))
        .collect()
}

fn split_camel_case(term: &str) -> String {
    let mut words = String::new();
    for character in term.chars() {
        if character.is_uppercase() && !words.is_empty() {
            words.push(' ');
        }
        words.extend(character.to_lowercase());
    }
    words
}
