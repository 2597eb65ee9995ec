//! R-trees over `[lng, lat]`: one of markers for each display priority, and one of lines.

use std::sync::Arc;

use itertools::Itertools;
use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, Envelope, ParentNode, RStarInsertionStrategy, RTree, RTreeNode, RTreeParams};

use super::ActiveIncident;
use crate::geometry::{BoundingBox, Coordinate};
use crate::incidents::schema::IncidentType;

const PRIORITY_COUNT: usize = 3;

type Point = [f64; 2];
type Marker = GeomWithData<Point, Payload>;
type LineBounds = GeomWithData<Rectangle<Point>, Payload>;

struct Payload {
    incident: Arc<ActiveIncident>,
    /// Set on stored markers only, so that a viewport read follows one pointer per incident.
    summary_json: Box<str>,
}

impl Payload {
    fn new(incident: &Arc<ActiveIncident>) -> Self {
        Self { incident: incident.clone(), summary_json: Box::default() }
    }
}

impl PartialEq for Payload {
    fn eq(&self, other: &Self) -> bool {
        Arc::ptr_eq(&self.incident, &other.incident)
    }
}

/// Wider than rstar's default of 6, so that a large viewport is counted from few nodes.
struct WideNodes;

impl RTreeParams for WideNodes {
    const MIN_SIZE: usize = 12;
    const MAX_SIZE: usize = 32;
    const REINSERTION_COUNT: usize = 4;
    type DefaultInsertionStrategy = RStarInsertionStrategy;
}

pub struct ViewportSelection<'a> {
    /// Each selected `IncidentSummary`, highest priority first.
    pub summaries_json: Vec<&'a str>,
    pub total_count: usize,
}

#[derive(Default)]
pub struct SpatialIndex {
    markers_by_priority: [RTree<Marker, WideNodes>; PRIORITY_COUNT],
    lines: RTree<LineBounds>,
}

impl SpatialIndex {
    pub fn insert(&mut self, incident: &Arc<ActiveIncident>) {
        let summary_json = serde_json::to_string(&incident.summary).expect("IncidentSummary is serialisable").into();
        let marker = Marker::new(to_point(incident.position()), Payload { summary_json, ..Payload::new(incident) });
        self.markers_by_priority[get_priority(incident)].insert(marker);
        if let Some(line_bounds) = build_line_bounds(incident) {
            self.lines.insert(line_bounds);
        }
    }

    pub fn remove(&mut self, incident: &Arc<ActiveIncident>) {
        let marker = Marker::new(to_point(incident.position()), Payload::new(incident));
        self.markers_by_priority[get_priority(incident)].remove(&marker);
        if let Some(line_bounds) = build_line_bounds(incident) {
            self.lines.remove(&line_bounds);
        }
    }

    /// Selects up to `limit` markers in `bbox`. The priority that exceeds `limit` is sampled across the whole box.
    pub fn select_viewport(&self, bbox: BoundingBox, limit: usize) -> ViewportSelection<'_> {
        let mut selection = ViewportSelection { summaries_json: Vec::with_capacity(limit), total_count: 0 };
        let mut leaf_slices = Vec::with_capacity(limit);
        for markers in &self.markers_by_priority {
            for envelope in bbox.to_envelopes() {
                collect_leaf_slices(markers.root(), &envelope, &mut leaf_slices);
            }
            let match_count: usize = leaf_slices.iter().map(|slice| slice.len()).sum();
            let sample_count = match_count.min(limit - selection.summaries_json.len());
            for node in sample_evenly(leaf_slices.drain(..).flatten(), match_count, sample_count) {
                if let RTreeNode::Leaf(marker) = node {
                    selection.summaries_json.push(&marker.data.summary_json);
                }
            }
            selection.total_count += match_count;
        }
        selection
    }

    pub fn visit_incidents<'a>(&'a self, bbox: BoundingBox, visit: impl FnMut(&'a ActiveIncident)) {
        let matched_by_marker = bbox
            .to_envelopes()
            .cartesian_product(&self.markers_by_priority)
            .flat_map(|(envelope, markers)| markers.locate_in_envelope(envelope))
            .map(|marker| marker.data.incident.as_ref());
        let matched_by_line_only = bbox
            .to_envelopes()
            .flat_map(|envelope| self.lines.locate_in_envelope_intersecting(envelope))
            .map(|line_bounds| line_bounds.data.incident.as_ref())
            .filter(|incident| !bbox.contains(incident.position()))
            .unique_by(|incident| incident.summary.id);
        matched_by_marker.chain(matched_by_line_only).for_each(visit);
    }
}

/// Returns the index into `markers_by_priority`; 0 is the highest priority.
fn get_priority(incident: &ActiveIncident) -> usize {
    match incident.summary.incident_type {
        IncidentType::Closure | IncidentType::Accident => 0,
        IncidentType::Construction => 2,
        _ => 1,
    }
}

fn to_point(coordinate: Coordinate) -> Point {
    [coordinate.lng, coordinate.lat]
}

/// A line across longitude 180 gets bounds that span every longitude.
fn build_line_bounds(incident: &Arc<ActiveIncident>) -> Option<LineBounds> {
    let (south, north) = incident.line().iter().map(|vertex| vertex.lat).minmax().into_option()?;
    let (west, east) = incident.line().iter().map(|vertex| vertex.lng).minmax().into_option()?;
    let (west, east) = if east - west > 180.0 { (-180.0, 180.0) } else { (west, east) };
    Some(LineBounds::new(Rectangle::from_corners([west, south], [east, north]), Payload::new(incident)))
}

/// Collects the markers in `envelope`. Those of a node that lies inside it are taken as one slice, unvisited.
fn collect_leaf_slices<'a>(
    node: &'a ParentNode<Marker>,
    envelope: &AABB<Point>,
    leaf_slices: &mut Vec<&'a [RTreeNode<Marker>]>,
) {
    let children = node.children();
    if envelope.contains_envelope(&node.envelope()) && children.first().is_some_and(RTreeNode::is_leaf) {
        leaf_slices.push(children);
        return;
    }
    for child in children {
        match child {
            RTreeNode::Parent(parent) if envelope.intersects(&parent.envelope()) => {
                collect_leaf_slices(parent, envelope, leaf_slices);
            }
            RTreeNode::Leaf(marker) if envelope.contains_point(marker.geom()) => {
                leaf_slices.push(std::slice::from_ref(child));
            }
            _ => {}
        }
    }
}

/// Returns `sample_count` of the `item_count` items, at even intervals. `sample_count` must not exceed `item_count`.
fn sample_evenly<I: Iterator>(mut items: I, item_count: usize, sample_count: usize) -> impl Iterator<Item = I::Item> {
    (0..sample_count).filter_map(move |index| {
        let stride = (index + 1) * item_count / sample_count - index * item_count / sample_count;
        items.nth(stride - 1)
    })
}
