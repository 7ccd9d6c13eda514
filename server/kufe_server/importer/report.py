"""The closing report of an import."""

from dataclasses import dataclass

MAX_LISTED_NAME_COUNT = 10


@dataclass(frozen=True)
class ImportReport:
    region_name: str
    counts_by_item: dict[str, int]
    skipped_names_by_reason: dict[str, list[str]]
    run_names_by_derivation: dict[str, list[str]]
    catalog_version: str


def format_report(report: ImportReport) -> str:
    counts = ", ".join(f"{count:,} {item}" for item, count in report.counts_by_item.items())
    return "\n".join(
        [
            f"Imported {report.region_name}: {counts}.",
            *_format_section("Skipped", report.skipped_names_by_reason),
            *_format_section("Derived", report.run_names_by_derivation),
            f"Catalog version: {report.catalog_version}",
        ]
    )


def _format_section(title: str, names_by_label: dict[str, list[str]]) -> list[str]:
    lines = [f"{title}:"] if names_by_label else []
    for label, names in names_by_label.items():
        lines.append(f"  {label}: {len(names)}")
        if len(names) <= MAX_LISTED_NAME_COUNT:
            lines.extend(f"    {name}" for name in names)
    return lines
