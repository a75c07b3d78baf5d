export { visitSummaryFitsOnePage, visitSummaryHtml } from './html';
export { PAGE_MARGIN as VISIT_SUMMARY_MARGIN } from './layout';
export * from './summary';
