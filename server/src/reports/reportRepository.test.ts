import {toCs92} from '@okolica/core/geo/cs92';
import {sql} from 'kysely';

import {buildSubmission} from '@test/server/reportRequests';
import {setUpTestServer} from '@test/server/setUpTestServer';
import {waitForBlockedConnection} from '@test/server/waitForBlockedConnection';

import {findReports, saveReport} from './reportRepository';

const server = setUpTestServer();

beforeAll(() =>
  sql`
    insert into boundary (area) values (st_makeenvelope(20.9, 52, 21.1, 52.2, 4326));
    insert into plots (id, number, precinct, area, location)
    values ('149901_1.0007.12/3', '12/3', 'Zatorze', st_makeenvelope(20.999, 52.099, 21.001, 52.101, 4326), 'POINT(21 52.1)');
    insert into addresses (id, street, house_number, locality, location)
    values (1, 'Polna', '4', 'Borowin', 'POINT(21.0005 52.1)');
  `.execute(server.database),
);
beforeEach(() =>
  sql`truncate reports restart identity`.execute(server.database),
);

it('describes the surroundings of a report', async () => {
  await saveReport(server.database, buildSubmission());

  expect(await findReports(server.database)).toMatchObject([
    {
      nearest_address: 'Polna 4, Borowin',
      plot_id: '149901_1.0007.12/3',
      is_inside_boundary: true,
    },
  ]);
});

it('gives CS92 coordinates with X pointing north', async () => {
  const location = {lat: 52.1, lon: 21};
  await saveReport(server.database, buildSubmission({location}));

  const [report] = await findReports(server.database);

  expect(report.cs92_x).toBeCloseTo(toCs92(location).northingX, 1);
  expect(report.cs92_y).toBeCloseTo(toCs92(location).eastingY, 1);
});

it('lists a report from where CS92 is undefined', async () => {
  await saveReport(
    server.database,
    buildSubmission({location: {lat: 0, lon: 109}}),
  );

  expect(await findReports(server.database)).toMatchObject([
    {
      cs92_x: null,
      nearest_address: null,
      plot_id: null,
      is_inside_boundary: false,
    },
  ]);
});

it('waits for a report with a lower id that commits late', async () => {
  const slowTransaction = await server.database.startTransaction().execute();
  await saveReport(slowTransaction, buildSubmission());
  await saveReport(server.database, buildSubmission());

  const pendingReports = findReports(server.database);
  await waitForBlockedConnection(server.database);
  await slowTransaction.commit().execute();

  expect(await pendingReports).toMatchObject([{id: 1}, {id: 2}]);
});
