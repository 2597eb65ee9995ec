//! XML access by local name, because namespaces and prefixes differ between versions and agencies.

use roxmltree::{Document, Node, ParsingOptions};

use crate::feeds::formats::MAX_NESTING_DEPTH;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

const XSI_NAMESPACE: &str = "http://www.w3.org/2001/XMLSchema-instance";
/// Per element. The parser's duplicate check is quadratic in this count.
const MAX_ATTRIBUTE_COUNT: u32 = 256;

pub fn parse_xml_document(text: &str) -> FeedResult<Document<'_>> {
    let options =
        ParsingOptions { allow_dtd: false, attributes_limit: MAX_ATTRIBUTE_COUNT, ..ParsingOptions::default() };
    let document = Document::parse_with_options(text.trim_start(), options).map_err(convert_error)?;
    if document.descendants().any(|node| node.ancestors().nth(MAX_NESTING_DEPTH + 1).is_some()) {
        return Err(create_nesting_error());
    }
    Ok(document)
}

fn convert_error(error: roxmltree::Error) -> FeedError {
    use roxmltree::Error::{DtdDetected, NodesLimitReached, UnclosedRootNode, UnexpectedEndOfStream};
    match error {
        NodesLimitReached => create_nesting_error(),
        DtdDetected => FeedError::malformed("document has a DOCTYPE, as an HTML page does; expected DATEX II XML"),
        UnclosedRootNode | UnexpectedEndOfStream => {
            FeedError::new(FeedErrorCode::Truncated, format!("invalid XML document: {error}"))
        }
        _ => FeedError::malformed(format!("invalid XML document: {error}")),
    }
}

fn create_nesting_error() -> FeedError {
    FeedError::new(
        FeedErrorCode::TooDeeplyNested,
        format!("XML nesting exceeds the limit of {MAX_NESTING_DEPTH} levels"),
    )
}

pub trait NodeExt<'a>: Sized {
    fn local_name(self) -> &'a str;
    /// Returns the trimmed text, unless it is empty.
    fn read_text(self) -> Option<&'a str>;
    /// Returns `xsi:type` without its prefix.
    fn read_class(self) -> Option<&'a str>;
    fn list_children(self, name: &'static str) -> impl Iterator<Item = Self>;
    fn list_descendants(self, name: &'static str) -> impl Iterator<Item = Self>;

    fn find_child(self, name: &'static str) -> Option<Self> {
        self.list_children(name).next()
    }

    fn read_child_text(self, name: &'static str) -> Option<&'a str> {
        self.find_child(name)?.read_text()
    }

    fn read_descendant_text(self, name: &'static str) -> Option<&'a str> {
        self.list_descendants(name).find_map(Self::read_text)
    }

    fn read_flag(self, name: &'static str) -> bool {
        matches!(self.read_child_text(name), Some("true" | "1"))
    }
}

impl<'a> NodeExt<'a> for Node<'a, 'a> {
    fn local_name(self) -> &'a str {
        self.tag_name().name()
    }

    fn read_text(self) -> Option<&'a str> {
        let texts = self.children().filter(Node::is_text).filter_map(|node| node.text());
        texts.map(str::trim).find(|text| !text.is_empty())
    }

    fn read_class(self) -> Option<&'a str> {
        self.attribute((XSI_NAMESPACE, "type"))?.trim().rsplit(':').next()
    }

    fn list_children(self, name: &'static str) -> impl Iterator<Item = Self> {
        self.children().filter(move |node| node.local_name() == name)
    }

    fn list_descendants(self, name: &'static str) -> impl Iterator<Item = Self> {
        self.descendants().filter(move |node| node.local_name() == name)
    }
}
