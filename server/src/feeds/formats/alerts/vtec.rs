/// An NWS Valid Time Event Code, such as `/O.CON.KLOT.WW.Y.0003.000000T0000Z-270108T1800Z/`.
pub struct Vtec {
    /// Whether the action cancels, expires or upgrades the event.
    pub is_terminal: bool,
    /// Office, phenomenon, significance and event number, which every update repeats: `KLOT.WW.Y.0003`.
    pub event_id: String,
}

pub fn parse_vtec(text: &str) -> Option<Vtec> {
    let fields: Vec<&str> = text.split('.').collect();
    let [_product_class, action, office, phenomenon, significance, event_number, _period] = fields[..] else {
        return None;
    };
    Some(Vtec {
        is_terminal: matches!(action, "CAN" | "EXP" | "UPG"),
        event_id: [office, phenomenon, significance, event_number].join("."),
    })
}
