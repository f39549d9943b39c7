import { addTestClient } from '../../../dev/testing/clientFixtures';
import { createTestAccount } from '../../../dev/testing/createTestAccount';
import { CLIENT_PAGE_SIZE, searchClients } from './clientSearch';

const CLIENTS = [
  { firstName: 'José', lastName: 'García', phone: '555 01-02' },
  { firstName: 'Søren', lastName: "O'Brien-Strauß", phone: '+45 777 8899' },
  { firstName: 'Ольга', lastName: 'Иванова' },
  { firstName: '美咲', lastName: '佐藤' },
  { firstName: 'Percy', lastName: '100%' },
];

test.each([
  ['jose', ['José']],
  ['GARCIA, José', ['José']],
  ['5550102', ['José']],
  ['(555) 01.02', ['José']],
  ['\u202a+45 777 8899\u202c', ['Søren']],
  ['garcia 555', ['José']],
  ['soren obrien strauss', ['Søren']],
  ['o’brien', ['Søren']],
  ['ОЛЬГА', ['Ольга']],
  ['佐藤', ['美咲']],
  ['C-0003', ['Ольга']],
  ['c3', ['Ольга']],
  ['0004', ['美咲']],
  ['%', ['Percy']],
  ['_', []],
  ["' OR 1=1 --", []],
])('the query %j finds %j', async (query, expectedNames) => {
  const account = await createTestAccount();
  for (const client of CLIENTS) {
    await addTestClient(account, client);
  }

  const results = await searchClients(account.database, query, null);

  expect(results.map(client => client.firstName)).toEqual(expectedNames);
});

test('the most recent visit is listed first', async () => {
  const account = await createTestAccount();
  const earlierId = await addTestClient(account);
  await addTestClient(account);
  await account.database.execute("UPDATE clients SET lastVisitAt = '2999' WHERE id = ?", [
    earlierId,
  ]);

  const [firstResult] = await searchClients(account.database, '', null);

  expect(firstResult.id).toBe(earlierId);
});

test('pages list each client once when visit times are equal', async () => {
  const account = await createTestAccount();
  const clientCount = CLIENT_PAGE_SIZE + 5;
  for (let index = 0; index < clientCount; index++) {
    await addTestClient(account);
  }
  await account.database.execute("UPDATE clients SET lastVisitAt = '2026'");

  const firstPage = await searchClients(account.database, '', null);
  const secondPage = await searchClients(account.database, '', firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(client => client.referenceNumber)).toEqual(
    Array.from({ length: clientCount }, (_, index) => clientCount - index),
  );
});
