/** Restarts the app with `sql` run first, so that opening storage takes another path. */
async function restartAfterQuery(app, sql) {
  await app.page.reload();
  await app.launch(() => app.callService('sqlite.query', sql));
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  {
    name: 'startup-loading',
    async run(app) {
      await app.page.reload();
      await app.launch(() =>
        app.page.evaluate(
          'void (window.saykeep.services.sqlite.open = () => new Promise(() => {}))',
        ),
      );
      await app.getControl('Opening Saykeep').waitFor();
    },
  },
  {
    name: 'startup-newer-database',
    async run(app) {
      await restartAfterQuery(app, 'PRAGMA user_version = 99');
      await app.waitForText(/newer version/);
    },
  },
  {
    name: 'startup-database-failed',
    async run(app) {
      await restartAfterQuery(app, 'PRAGMA user_version = 0');
      await app.waitForText('Your notes didn’t open');
    },
  },
  {
    name: 'startup-unexpected-error',
    async run(app) {
      await app.callService(
        'sqlite.query',
        "UPDATE notebooks SET hue = 'unknown'",
      );
      await app.press('Notebooks');
      await app.waitForText('Something went wrong');
    },
  },
];
