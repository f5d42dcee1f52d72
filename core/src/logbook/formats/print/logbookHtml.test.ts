import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { addStartingTotals, getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { formatDuration } from '@chockmark/core/time/duration';
import { parseDuration } from '@chockmark/core/time/parseDuration';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';

import { renderLogbookHtml } from './logbookHtml';

const startingTotals = {
  ...DEFAULT_SETTINGS,
  baseBlockMinutes: 78_765,
  baseFlightMinutes: 70_000,
  baseLandingCount: 2100,
};

function renderHtml(flights, allFlights = flights, options = {}) {
  return renderLogbookHtml(flights, { ...DEFAULT_SETTINGS, allFlights, startingTotals, ...options });
}

function findElements(html, tagName) {
  return [...html.matchAll(new RegExp(`<${tagName}\\b[^>]*>(.*?)</${tagName}>`, 'gs'))].map(
    (match) => match[1],
  );
}

/** Returns the cell texts of each `tagName` element, by page and row. */
function getCellTexts(html, tagName) {
  return findElements(html, tagName).map((part) =>
    findElements(part, 'tr').map((row) => findElements(row, 'td')),
  );
}

function getPrintedTotals([, , , , totalTime, , dayLandings, nightLandings]) {
  return [totalTime, Number(dayLandings) + Number(nightLandings)];
}

function getAppTotals(flights) {
  const totals = addStartingTotals(sumTotals(flights.map(getFlightTotals)), startingTotals);
  return [formatDuration(totals.blockMinutes), totals.landingCount];
}

describe('renderLogbookHtml', () => {
  it('prints an entry in EASA column order', async () => {
    const flight = applyNightCalculation(
      createDuskCircuits({ viaIdents: ['EDMA'], details: { pilotFunction: 'pic', ifrMinutes: 20 } }),
      null,
    );
    expect(
      getCellTexts(
        await renderHtml([flight], [flight], { startingTotals: DEFAULT_SETTINGS }),
        'tbody',
      )[0][0].join('|'),
    ).toBe('17/10/26|EDDM|16:00|EDDM|17:40|C172|D-EABC|1:40|||1:40|SELF|1|2|0:48|0:20|1:40|||||||Via EDMA.');
  });

  it("brings totals forward over every page and ends on the app's totals", async () => {
    const log = createSampleLog(80);
    const html = await renderHtml(log.slice(10, 70).reverse(), log);
    const footers = getCellTexts(html, 'tfoot');
    expect(getCellTexts(html, 'tbody').flat()).toHaveLength(60);
    expect(footers.length).toBeGreaterThan(2);
    expect(getPrintedTotals(footers[0][1])).toEqual(getAppTotals(log.slice(0, 10)));
    expect(getPrintedTotals(footers.at(-1)[2])).toEqual(getAppTotals(log.slice(0, 70)));
    expect(footers.slice(1).map((rows) => rows[1])).toEqual(footers.slice(0, -1).map((rows) => rows[2]));
    for (const rows of footers) {
      const [page, previous, cumulative] = rows.map((row) => row.filter(Boolean).map(parseDuration));
      expect(cumulative).toEqual(page.map((value, index) => value + previous[index]));
    }
  });

  it('names the holder and the licence on every page', async () => {
    const html = await renderHtml(createSampleLog(30), [], {
      pilotName: 'A <Pilot>',
      licenceNumber: 'DE.FCL.1',
    });
    expect(findElements(html, 'header')).toEqual(
      Array(2).fill(expect.stringMatching(/A &lt;Pilot&gt;.*DE\.FCL\.1/)),
    );
  });

  it('adds up down and across in decimal hours, with other classes and simulator sessions', async () => {
    const flights = [{}, {}, { aircraftClass: null }, { details: { multiPilotMinutes: 20 } }].map(
      (fields, index) => createTestFlight({ id: `flight-${index}`, manualBlockMinutes: 20, ...fields }),
    );
    flights.push(createTestFlight({ details: { simulatorMinutes: 90, ifrMinutes: 90 } }));
    const html = await renderHtml(flights, flights, { durationFormat: 'decimal' });
    const [[pageTotals, , cumulativeTotals]] = getCellTexts(html, 'tfoot');
    expect(pageTotals.join('|')).toBe('0.66|0.00|0.33|0.33|1.32||4|0|0.00|0.00|0.00|0.00|0.00|0.00|||1.50|');
    expect(cumulativeTotals.slice(0, 5)).toEqual(['0.66', '0.00', '1313.08', '0.33', '1314.07']);
  });

  it('puts fewer entries on a page when remarks are long', async () => {
    const getFirstPageRowCount = async (remarks) =>
      getCellTexts(
        await renderHtml(createSampleLog(30).map((flight) => ({ ...flight, remarks }))),
        'tbody',
      )[0].length;
    expect(await getFirstPageRowCount('steep turns '.repeat(10))).toBeLessThan(
      (await getFirstPageRowCount('')) * 0.6,
    );
  });

  it('continues very long remarks in a note, and escapes them', async () => {
    const html = await renderHtml([
      createTestFlight({ tailNumber: '<i>', remarks: `<i> ${'stalls '.repeat(200)}<i>end` }),
    ]);
    expect(html).toContain('(see note 1)');
    expect(html).toContain('&lt;i&gt;end');
    expect(html).not.toContain('<i>');
  });

  it('states what the totals lack', async () => {
    const log = [...createSampleLog(2, '2026-01-01'), createTestFlight()];
    const html = await renderHtml([log[0], log[2]], log);
    expect(html).toContain('leave out 1 flight of the same period');
    expect(html).toContain('Block time is missing for 1 flight');
    expect(html).toContain('The pilot function is missing for 1 flight');
    expect(html).toContain('<td>1*</td>');
  });
});
