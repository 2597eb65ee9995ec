//! Downloads every page of an Open511 feed, since a partial list would remove the incidents of the other pages.

use tokio::task::spawn_blocking;
use url::Url;

use super::Download;
use crate::feeds::formats::open511::{Open511Page, TimeZones, parse_open511_page};
use crate::feeds::ingest::FeedContext;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

const MAX_PAGE_COUNT: usize = 200;

/// Returns `None` if the feed is one page that still has `stored_version`.
pub async fn download_pages(feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<Option<Download>> {
    let first_url = feed.config.url.to_url();
    let Some(document) = feed.source.fetch_if_modified(&first_url, stored_version).await? else {
        return Ok(None);
    };
    let mut reader = PageReader { feed, requested_urls: vec![first_url.clone()], total_size_bytes: 0 };
    let first_page = reader.parse_page(document.bytes).await?;

    let (later_pages, content_version) = match (&first_page.next_url, first_page.unlinked_next_offset) {
        (Some(next_url), _) => (reader.follow_links(&first_url, next_url).await?, None),
        (None, Some(offset)) if feed.config.url.is_http() => (reader.follow_offsets(&first_url, offset).await?, None),
        // The first page's validator says nothing about later pages, so it is kept only here.
        _ => (Vec::new(), document.content_version),
    };
    let snapshot = [first_page].into_iter().chain(later_pages).flat_map(|page| page.records).collect();
    Ok(Some(Download { snapshot, content_version }))
}

struct PageReader<'a> {
    feed: &'a FeedContext<'a>,
    requested_urls: Vec<Url>,
    total_size_bytes: u64,
}

impl PageReader<'_> {
    async fn follow_links(&mut self, first_url: &Url, first_link: &str) -> FeedResult<Vec<Open511Page>> {
        let mut pages = Vec::new();
        let mut next_url = Some(resolve_link(first_url, first_link)?);
        while let Some(url) = next_url {
            let page = self.fetch_page(&url).await?;
            next_url = page.next_url.as_ref().map(|link| resolve_link(&url, link)).transpose()?;
            pages.push(page);
        }
        Ok(pages)
    }

    /// Requests successive offsets until a page is empty or absent, or shows that the server ignores `offset`.
    async fn follow_offsets(&mut self, first_url: &Url, first_offset: u32) -> FeedResult<Vec<Open511Page>> {
        let mut pages = Vec::new();
        let mut next_offset = Some(first_offset);
        while let Some(offset) = next_offset {
            let page = match self.fetch_page(&replace_offset(first_url, offset)).await {
                Ok(page) if page.offset != Some(offset) => break,
                Err(error) if error.code == FeedErrorCode::NotFound => break,
                result => result?,
            };
            next_offset = offset.checked_add(page.records.len() as u32).filter(|_| !page.records.is_empty());
            pages.push(page);
        }
        Ok(pages)
    }

    async fn fetch_page(&mut self, url: &Url) -> FeedResult<Open511Page> {
        if self.requested_urls.contains(url) {
            return Err(FeedError::malformed("next_url leads to an earlier page"));
        }
        if self.requested_urls.len() == MAX_PAGE_COUNT {
            return Err(FeedError::new(FeedErrorCode::TooLarge, format!("feed exceeds {MAX_PAGE_COUNT} pages")));
        }
        self.requested_urls.push(url.clone());
        let bytes = self.feed.source.fetch_document(url).await?;
        self.parse_page(bytes).await
    }

    async fn parse_page(&mut self, bytes: Vec<u8>) -> FeedResult<Open511Page> {
        self.total_size_bytes += bytes.len() as u64;
        self.feed.source.size_limit.check_size(self.total_size_bytes)?;
        let config = self.feed.config;
        let time_zones = TimeZones { time_zone: config.time_zone, interval_time_zone: config.interval_time_zone };
        spawn_blocking(move || parse_open511_page(&bytes, time_zones)).await?
    }
}

/// Another origin would receive the feed's headers and keys.
fn resolve_link(page_url: &Url, link: &str) -> FeedResult<Url> {
    let url = page_url.join(link).ok().filter(|url| url.origin() == page_url.origin());
    url.ok_or_else(|| FeedError::new(FeedErrorCode::Incomplete, "next_url is not on the feed's HTTP origin"))
}

fn replace_offset(first_url: &Url, offset: u32) -> Url {
    let other_parameters = first_url.query_pairs().filter(|(name, _)| name != "offset");
    let mut url = first_url.clone();
    url.query_pairs_mut().clear().extend_pairs(other_parameters).append_pair("offset", &offset.to_string());
    url
}
