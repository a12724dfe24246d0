import { isRightToLeft, joinFacts } from "@meantime/i18n";

import { estimateLineCount } from "../../../theme/textMetrics";
import type { ExportContext } from "../exportContext";
import { countPeriodDays, type ReportPeriod } from "../reportRequest";
import type { TopicData } from "../topicData";
import { escapeHtml, renderFittedText, renderText } from "./html";
import * as layout from "./layout";
import { type Block, paginateBlocks, renderBlocks } from "./pagination";
import { createRecordRows } from "./recordTable";
import { createStylesheet } from "./stylesheet";
import { createSummaryRows } from "./summaryTable";
import { createTopicOverview } from "./topicOverview";
import { createTrendRows } from "./trendTable";

export type Report = { period: ReportPeriod; topics: TopicData[]; fontFaces: string };

const LOGO_SVG = `<svg width="22" height="22" viewBox="0 0 100 100" fill="none" stroke-width="13">
  <circle cx="50" cy="50" r="40" stroke="currentColor" opacity="0.2"/>
  <path d="M50 10A40 40 0 1 1 10 50" stroke="currentColor" stroke-linecap="round"/>
  <circle cx="21.7" cy="21.7" r="8.5" fill="currentColor"/>
</svg>`;

function formatPeriod({ firstDay, lastDay }: ReportPeriod, context: ExportContext): string {
  const start = context.formatter.formatDate(firstDay, "monthDayYear");
  const end = context.formatter.formatDate(lastDay, "monthDayYear");
  return start === end ? start : context.t("common:date.range", { start, end });
}

function createTitle({ period, topics }: Report, context: ExportContext): Block {
  const { t, formatter, now } = context;
  const recordCount = topics.reduce((count, { statistics }) => count + statistics.recordCount, 0);
  const facts = joinFacts([
    t("pdf.title"),
    t("common:dayCount", { count: countPeriodDays(period) }),
    t("common:topicCount", { count: topics.length }),
    t("common:logCount", { count: recordCount }),
  ]);
  const created = t("pdf.created", { date: formatter.formatDate(now, "monthDayYear") });
  return {
    html: `<header class="title">
      <div class="spread">
        <div class="withIcon">${LOGO_SVG}${renderText("span", "strong", t("common:appName"))}</div>
        ${renderText("span", "secondary", created)}
      </div>
      ${renderFittedText("h1", "", formatPeriod(period, context), { maxFontSize: 32, width: layout.CONTENT_WIDTH })}
      ${renderText("p", "secondary", facts)}
    </header>`,
    height: layout.TITLE_HEIGHT,
  };
}

/** The footnotes of the summary, for a reader who does not know the app. */
function createMethodNotes({ topics }: Report, { t }: ExportContext): Block[] {
  const notes = [
    topics.some(({ records }) => records.length > 0) && t("pdf.method"),
    topics.some(({ series }) => series.total.scheduledCount > 0) && t("pdf.scheduledMethod"),
  ];
  return notes
    .filter((note) => note !== false)
    .map((note) => ({
      html: renderText("p", "method caption secondary", note),
      height:
        estimateLineCount(note, layout.CAPTION_FONT_SIZE, layout.CONTENT_WIDTH) *
          layout.LINE_HEIGHT +
        layout.GAP,
    }));
}

/** Paginates twice, because the summary gives the page on which each topic starts. */
function layOutPages(report: Report, context: ExportContext): Block[][] {
  const title = createTitle(report, context);
  const methodNotes = createMethodNotes(report, context);
  const trendRows = createTrendRows(report.topics, context);
  const sections = report.topics.map((data) => ({
    overview: createTopicOverview(data, context),
    rows: createRecordRows(data, context),
  }));
  const topicBlocks = sections.flatMap(({ overview, rows }) => [overview, ...rows]);

  function paginateReport(pageNumbers: number[]): Block[][] {
    const summaryRows = createSummaryRows(report.topics, pageNumbers, context);
    const blocks = [title, ...summaryRows, ...methodNotes, ...trendRows, ...topicBlocks];
    return paginateBlocks(blocks, layout.CONTENT_HEIGHT);
  }
  const draftPages = paginateReport([]);
  return paginateReport(
    sections.map(({ overview }) => draftPages.findIndex((page) => page.includes(overview)) + 1),
  );
}

/**
 * A complete document with one `.page` element per A4 sheet. It is paginated here so that table
 * headers and page numbers do not depend on what the web view supports.
 */
export function renderReportHtml(report: Report, context: ExportContext): string {
  const { t, settings } = context;
  // In right-to-left text, a number that followed the Latin name would be displayed as part of it.
  const title = joinFacts([formatPeriod(report.period, context), t("common:appName")]);
  const pages = layOutPages(report, context);
  const pagesHtml = pages.map((blocks, index) => {
    const pageNumber = t("pdf.pageNumber", { page: index + 1, pageCount: pages.length });
    return `<section class="page">
      <main>${renderBlocks(blocks)}</main>
      <footer class="spread caption secondary">${renderText("span", "", title)}${renderText("span", "", pageNumber)}</footer>
    </section>`;
  });
  return `<!DOCTYPE html>
<html lang="${settings.language}" dir="${isRightToLeft(settings.language) ? "rtl" : "ltr"}">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(title)}</title>
  <style>${report.fontFaces}${createStylesheet(settings.language)}</style>
</head>
<body>${pagesHtml.join("\n")}</body>
</html>`;
}
