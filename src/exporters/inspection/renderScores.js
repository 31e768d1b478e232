import buildMarkup from './buildMarkup';
import renderTable, { renderLines, renderRow } from './renderTable';

const COLUMN_WIDTHS = { date: 13, checklist: 25, score: 20, sections: 42 };

export default function renderScores(runs, { t, formatters }) {
  const scoredRuns = runs.filter((run) => run.score);
  if (scoredRuns.length === 0) return null;

  const rows = scoredRuns.map(({ date, name, person, score }) => {
    const sectionTexts = score.sectionScores
      .filter(({ scorePercent }) => scorePercent !== null)
      .map(({ section, scorePercent }) => `${section ?? t('scores.noSection')}\u00a0${scorePercent}%`);
    return renderRow([
      formatters.formatDate(date),
      renderLines(name, buildMarkup`<small>${person}</small>`),
      renderLines(buildMarkup`<b>${score.scorePercent}%</b>`, t('scores.conformingCount', score)),
      sectionTexts.join(' · '),
    ]);
  });
  return buildMarkup`<h2>${t('inspection.scores')}</h2>${renderTable({ widthsByColumn: COLUMN_WIDTHS, rows }, t)}`;
}
