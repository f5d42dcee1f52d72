import { getFlightTotals } from '@chockmark/core/logbook/totals';
import { planCsvImport, readLogbookText } from '@chockmark/test/logbook/importCsv';

const EXPECTED_FLIGHT = { date: '2026-05-17', tailNumber: 'D-EABC', depIdent: 'EDMA', arrIdent: 'EDML' };
const EXPECTED_TOTALS = { blockMinutes: 54, landingCount: 3 };

async function readFirstRow(lines, choices) {
  const { rows, ...file } = await readLogbookText(lines.join('\n'), choices);
  return { ...file, ...rows[0], totals: getFlightTotals(rows[0].flight) };
}

describe('presets', () => {
  it.each([
    [
      'Garmin Pilot',
      'Date,Aircraft ID,Time Out,Total Duration,PIC Duration,Multi-Pilot,Departure,Destination,Day Landings,Night Landings,Approaches',
      "5/17/2026,D-EABC,,0.89999998,0.9,true,EDMA,EDML,2,1,'EDML' 'RNAV' '25' (2)",
      { picMinutes: 54, multiPilotMinutes: 54, approachCount: 2 },
    ],
    [
      'LogTen',
      'Date\tAircraft ID\tFrom\tTo\tOut\tIn\tTotal Time\tDual Rcvd\tInstructor\tDay T/O\tDay Ldg\tNight Ldg\t',
      '2026-05-17\tD-EABC\tEDMA\tEDML\t0910\t1004\t0:54\t0:54\tChief\t3\t3\t\t',
      { dualMinutes: 54, instructorMinutes: 0 },
    ],
    [
      'LogTen',
      'flight_flightDate\taircraft_aircraftID\tflight_from\tflight_to\tflight_totalTime\tflight_p1us\tflight_dayLandings',
      '2026-05-17\tD-EABC\tEDMA\tEDML\t0.9\t0.9\t3',
      { picusMinutes: 54 },
    ],
    [
      'SkyDemon',
      'Departure Time,Departure Place,Arrival Time,Arrival Place,Aircraft Reg,PIC Time,Dual Time,Night Time,Instructor Time,,,Day Landings,Night Landings,Comments',
      '2026-05-17 19:10,EDMA Augsburg,2026-05-17 20:04,EDML Landshut,D-EABC,54,0,2,0,0,0,2,1,',
      { picMinutes: 54, nightMinutes: 2 },
    ],
    [
      'Vereinsflieger',
      'Datum;Lfz.;Start;Landung;Flugzeit;Startort;Landeort;Landungen;Blockzeit in Minuten',
      '17.05.2026;D-EABC;;;8;Augsburg EDMA;Landshut EDML;3;54',
      { flightMinutes: 8 },
    ],
    [
      'capzlog',
      'Departure,Arrival,Off Block,On Block,Block,Airborne,Aircraft,Pilot Function,Copi,Landings,Day Landings',
      'EDMA,EDML,5/17/2026 09:10,5/17/2026 10:04,0:54,0:40,D-EABC,Copi,0:54,3,3',
      { flightMinutes: 40, coPilotMinutes: 54 },
    ],
    [
      'FLYLOG',
      'DATE,DEPARTURE_AIRPORT,ARRIVAL_AIRPORT,AIRCRAFT_REGISTRATION,DURATION_BLOCK,LDGS_DAY,DURATION_XC,DURATION_IFR_ACTUAL',
      '2026-05-17,EDMA,EDML,D-EABC,0:54,3,0:54,0:10',
      { crossCountryMinutes: 54, actualInstrumentMinutes: 10 },
    ],
    [
      'web-logbook',
      'Date,Departure Place,Departure Time,Arrival Place,Arrival Time,Aircraft Reg,Time MCC,Time Total,Landings Day,Time IFR',
      '17/05/2026,EDMA,0910,EDML,1004,D-EABC,0:54,0:54,3,0:20',
      { multiPilotMinutes: 54, ifrMinutes: 20 },
    ],
  ])('reads a %s export', async (presetLabel, header, row, totals) => {
    expect(await readFirstRow([header, row])).toMatchObject({
      presetLabel,
      warnings: [],
      flight: EXPECTED_FLIGHT,
      totals: { ...EXPECTED_TOTALS, ...totals },
    });
  });
});

describe('tables without a preset', () => {
  it.each([
    [
      'names shared with ForeFlight',
      'Date,Aircraft ID,From,To,Total Time,# Ldgs',
      '2026-05-17,D-EABC,EDMA,EDML,0.9,3',
    ],
    [
      'flight time as its only total',
      'Date,A/C Reg,Route,Flight time,No. of landings',
      '2026-05-17,D-EABC,EDMA-EDML,0:54,3',
    ],
    [
      'German names',
      'Datum;Kennzeichen;Von;Nach;Blockzeit (Min.);Landungen Tag;Landungen Nacht',
      '17.05.26;D-EABC;EDMA;EDML;54;2;1',
    ],
    [
      'French names',
      "Date;Immat.;Lieu de départ;Lieu d'arrivée;Durée;Nb d'atterrissages",
      '17/05/2026;D-EABC;EDMA;EDML;0h54;3',
    ],
    [
      'names that only their values explain',
      'Date,Aircraft,From,To,Departure,Arrival,Landing',
      '2026-05-17,D-EABC,EDMA,EDML,0910,1004,3',
    ],
    [
      'function times only',
      'Date,Reg,From,To,Day P1,Night P1,Day dual,Ldg',
      '2026-05-17,D-EABC,EDMA,EDML,0:30,0:24,,3',
    ],
    ['a date in three columns', 'Year,Month,Day,Reg,From,To,Total,Ldg', '2026,May,17,D-EABC,EDMA,EDML,0.9,3'],
    [
      'two header rows',
      'Date,Departure,,Arrival,,Aircraft,,Total time,Landings,\n,Place,Time,Place,Time,Type,Registration,,Day,Night',
      '17/05/26,EDMA,09:10,EDML,10:04,C172,D-EABC,0:54,2,1',
    ],
    [
      'group names above the header',
      ',,Route of flight,,,Landings,\nDate,Reg,From,To,Total,Day,Night',
      '17/05/26,D-EABC,EDMA,EDML,0:54,2,1',
    ],
    [
      'names in another language',
      'Fecha,Matrícula,Origen,Destino,Duración,Tomas',
      '17/05/2026,D-EABC,EDMA,EDML,0:54,3',
    ],
    [
      'an unknown name for the date',
      'LOG_WHEN;AC_REG;AF_DEP;AF_ARR;TIME_DEP;TIME_ARR;Takeoffs/Landings',
      '2026-05-17;D-EABC;EDMA;EDML;09:10;10:04;3',
    ],
    ['no header', '', '17/05/2026,DR400,D-EABC,EDMA,EDML,3,09:10,10:04'],
  ])('reads one with %s', async (_description, header, row) => {
    expect(await readFirstRow([header, row])).toMatchObject({
      presetLabel: null,
      warnings: [],
      flight: EXPECTED_FLIGHT,
      totals: EXPECTED_TOTALS,
    });
  });

  it('does not add up a running total', async () => {
    const lines = Array.from({ length: 8 }, (_, index) => `2026-05-17,${(index + 101) * 1.5},1.5`);
    const { matching } = await readFirstRow(['Date,Total time,Flight time', ...lines]);
    expect(matching.targets).toEqual(['date', 'extra', 'blockMinutes']);
  });

  it('repeats an omitted date with a warning, and skips a row of totals', async () => {
    const { rows, skippedRows } = await readLogbookText(
      'Date,Reg,From,Total\n2026-05-17,D-EABC,EDMA,1:00\n,D-EABC,EDML,1:00\n,,Sum,2:00',
    );
    expect(rows[1]).toMatchObject({
      flight: { date: '2026-05-17' },
      warnings: ['The date is taken from the row above.'],
    });
    expect(skippedRows).toEqual([{ lineNumber: 4, reason: 'The date is missing.' }]);
  });

  it("follows the pilot's targets", async () => {
    const targets = ['date', 'blockMinutes', 'blockMinutes', 'omitted', 'extra'];
    expect(
      await readFirstRow(['Date,Total,Evening,Cost,Remarks', '2026-05-17,0:30,0:24,120,Calm'], { targets }),
    ).toMatchObject({
      totals: { blockMinutes: 54 },
      flight: {
        remarks: '',
        extraFields: [{ name: 'Total' }, { name: 'Evening' }, { name: 'Remarks', value: 'Calm' }],
      },
    });
  });
});

describe('duration unit', () => {
  it.each([
    ['1.5,,', 90, false],
    ['1.75,,', 105, false],
    ['1.30,,', 78, true],
    ['2,,', 120, true],
    ['45,,', 45, true],
    ['1.30,10:00,11:30', 90, false],
    ['8,10:00,10:08', 8, false],
  ])('reads the total and clock times %s as %i minutes', async (cells, blockMinutes, isAmbiguous) => {
    expect(await readFirstRow(['Date,Total,Out,In', `2026-05-17,${cells}`])).toMatchObject({
      totals: { blockMinutes },
      matching: { durationUnit: { isAmbiguous } },
    });
  });

  it("follows the pilot's answer", async () => {
    const { totals } = await readFirstRow(['Date,Total', '2026-05-17,1.30'], {
      durationUnit: 'hoursDotMinutes',
    });
    expect(totals.blockMinutes).toBe(90);
  });
});

describe('home-made spreadsheets', () => {
  it.each([
    [
      'hours and minutes in two columns',
      'Datum;Flugzeit;;Landungen\n;Std.;Min.;\n03.05.2025;0;45;1\n04.05.2025;1;10;2',
      115,
      3,
    ],
    [
      'a name merged across hours and minutes',
      'Date,Total time,,Ldg\n2025-05-03,0,45,1\n2025-05-04,1,10,2',
      115,
      3,
    ],
    [
      'minutes, and take-offs as the only count',
      'Datum;Minuten;Starts\n03.05.2025;45;1\n04.05.2025;70;5',
      115,
      6,
    ],
    [
      'a short running total',
      'Date,Hours,Total hours\n2025-05-03,1.2,11.2\n2025-05-04,2.3,13.5\n2025-05-05,0.5,14',
      240,
      0,
    ],
    [
      'Hobbs readings and touch-and-goes',
      'Date,Instructor,Hobbs start,Hobbs end,Touch and go,Full stop\n2025-05-03,Bob,1234.5,1235.7,7,1',
      72,
      8,
    ],
    [
      'French weekdays and names',
      'Date;HDV;Atterros\nsam. 3 mai 2025;0h45;1\nmar. 6 mai 2025;1h10;2',
      115,
      3,
    ],
    [
      'a simulator among the aircraft',
      'Date,Type,Reg,Total,Ldg\n2025-05-03,C172,FNPT II,1.5,3\n2025-05-04,C172,VH-SIM,0.5,1',
      30,
      1,
    ],
  ])('adds up a table with %s', async (_name, csv, blockMinutes, landingCount) => {
    expect((await planCsvImport(csv)).totals).toMatchObject({ blockMinutes, landingCount });
  });

  it('repeats the cell above a ditto mark, and the date of the previous leg', async () => {
    const { newFlights } = await planCsvImport(
      'Datum;Maschine;Von;Nach;Blockzeit\n03.05.2025;D-EABC;EDMA;EDML;0:45\n〃;〃;EDML;EDMS;0:30\n;;EDMS;EDMA;0:50',
    );
    expect(newFlights.map(({ date, tailNumber }) => `${date} ${tailNumber}`)).toEqual([
      '2025-05-03 D-EABC',
      '2025-05-03 D-EABC',
      '2025-05-03 ',
    ]);
  });
});
