//! The `check-feed` command.

use std::io::{ErrorKind, Write};
use std::path::PathBuf;

use anyhow::{Context, anyhow};
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sea_orm::ActiveEnum;

use super::config::DEFAULT_MAX_SIZE_MB;
use super::ingest::{CheckOptions, FileReport, get_ingester};
use super::source::{SizeLimit, unpack_document};
use super::{FeedError, FeedFormat};

#[derive(clap::Args)]
pub struct CheckFeedArguments {
    #[arg(long)]
    format: FeedFormat,
    /// Evaluate schedules and ages at this RFC 3339 time [default: now]
    #[arg(long, value_name = "TIME")]
    at: Option<DateTime<Utc>>,
    /// The feed's time_zone, such as America/Vancouver (open511)
    #[arg(long, value_name = "ZONE")]
    time_zone: Option<Tz>,
    /// The feed's interval_time_zone (open511)
    #[arg(long, value_name = "ZONE")]
    interval_time_zone: Option<Tz>,
    /// The feed's max_size_mb
    #[arg(long, value_name = "MB", default_value_t = DEFAULT_MAX_SIZE_MB)]
    max_size_mb: u32,
    /// A local file, optionally gzipped
    file: PathBuf,
}

pub async fn check_feed(arguments: CheckFeedArguments) -> anyhow::Result<()> {
    let report = create_report(&arguments).await.with_context(|| arguments.file.display().to_string())?;
    match print_report(&report) {
        Err(error) if error.kind() == ErrorKind::BrokenPipe => Ok(()),
        result => Ok(result?),
    }
}

async fn create_report(arguments: &CheckFeedArguments) -> anyhow::Result<FileReport> {
    let size_limit = SizeLimit { max_size_mb: arguments.max_size_mb };
    size_limit.check_size(tokio::fs::metadata(&arguments.file).await?.len()).map_err(describe_error)?;
    let bytes = unpack_document(tokio::fs::read(&arguments.file).await?, size_limit).map_err(describe_error)?;
    let options = CheckOptions {
        at: arguments.at.unwrap_or_else(Utc::now),
        time_zone: arguments.time_zone,
        interval_time_zone: arguments.interval_time_zone,
    };
    get_ingester(arguments.format).check_file(bytes, &options).map_err(describe_error)
}

fn describe_error(error: FeedError) -> anyhow::Error {
    anyhow!("{error} ({})", error.code.to_value())
}

fn print_report(report: &FileReport) -> std::io::Result<()> {
    let mut output = std::io::BufWriter::new(std::io::stdout().lock());
    for line in &report.lines {
        writeln!(output, "{line}")?;
    }
    writeln!(output, "records: {}", report.record_count)?;
    writeln!(output, "skipped: {}", report.skip_counts.total_count())?;
    for (reason, count) in report.skip_counts.iter() {
        writeln!(output, "  {count} x {reason}")?;
    }
    output.flush()
}
