import { expect, test } from './support';

const EMAIL = 'nina+car@example.org';

test('a new user signs in with a mailed code and chooses a name', async ({ town }) => {
  const phone = await town.newPhone();
  const field = (label: string) => phone.page.getByRole('textbox', { name: label });
  await expect(field('E-mail address')).toBeVisible();
  await phone.screenshot('sign-in');
  await phone.expectAccessible();

  await phone.tap('Use another town');
  await expect(phone.text(`Now set to ${new URL(town.url).host}`)).toBeVisible();
  await phone.screenshot('sign-in-town');
  await phone.tap('Cancel');

  await field('E-mail address').fill('nina@');
  await phone.tap('Send me a code');
  await expect(phone.text('Enter an e-mail address')).toBeVisible();

  await field('E-mail address').fill(' Nina+Car@example.org ');
  await phone.setLink('offline');
  await expect(phone.text('Connect to sign in.')).toBeVisible();
  await phone.screenshot('sign-in-offline');
  await phone.setLink('online');
  await phone.page.route('**/auth/link', (route) => route.abort(), { times: 1 });
  await phone.tap('Send me a code');
  await phone.tap('Try again');

  await expect(field('Code')).toBeVisible();
  await phone.restart();
  await expect(phone.text(`we sent to ${EMAIL}`)).toBeVisible();
  await phone.tap('Use another address');
  await expect(field('E-mail address')).toHaveValue(EMAIL);
  await phone.tap('Send me a code');

  await field('Code').fill('AAAA AAAA');
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText('code');
  await phone.screenshot('sign-in-code');
  await field('Code').fill(town.mailbox.lastCode(EMAIL).toLowerCase());
  await phone.tap('Sign in');

  await field('Display name').fill('N');
  await phone.tap('Continue');
  await expect(phone.text('Use at least 2 characters')).toBeVisible();
  await phone.screenshot('sign-in-name');
  await field('Display name').fill('Nina');
  await phone.tap('Continue');
  await expect(phone.button('Report')).toBeVisible();

  await phone.restart();
  await phone.tap('Settings');
  await expect(phone.button(`Nina ${EMAIL}`)).toBeVisible();
});

test('the mailed link is spent by a tap, and not by a scanner that opens it', async ({ town }) => {
  const phone = await town.newPhone();
  await phone.page.request.post('/auth/link', { data: { email: EMAIL } });
  const [link] = /http\S+#\S+/.exec(town.mailbox.mailsTo(EMAIL)[0].text)!;

  await phone.page.goto('about:blank');
  await phone.page.goto(link);
  await expect(phone.text(`This link signs you in as ${EMAIL}.`)).toBeVisible();
  await phone.restart();
  await expect(phone.button('Open in the app')).toBeVisible();
  await phone.screenshot('sign-in-link');
  await phone.tap('Sign in here');

  await expect(phone.page.getByRole('textbox', { name: 'Display name' })).toBeVisible();
  await expect(phone.page).toHaveURL('/');
});

test('after signing out, the next user finds a map of their own', async ({ town }) => {
  const ana = await town.phone('Ana');
  await town.person('Bruno');
  await ana.tap('Settings');
  await ana.tap('Sign out');
  await ana.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await ana.page.getByLabel('E-mail address').fill('bruno@example.org');
  await ana.tap('Send me a code');
  await expect(ana.text('Check your mail')).toBeVisible();
  await ana.page.getByLabel('Code').fill(town.mailbox.lastCode('bruno@example.org'));
  await ana.tap('Sign in');

  await expect(ana.text('No hazards reported nearby')).toBeVisible();
  await expect(ana.page.locator('canvas')).toHaveCount(1);
});

test('deleting the account signs out its other phones and clears each one', async ({ town }) => {
  const ana = await town.phone('Ana');
  const tablet = await town.phone('Ana');
  const stored = (phone) =>
    phone.page.evaluate(() => {
      const { storage, keychain } = simulation.phone;
      return [storage, keychain]
        .flatMap((each) => each.keys().map((key) => key + each.get(key)))
        .join();
    });
  expect(await stored(ana)).toContain(ana.id);

  await ana.tap('Settings');
  await ana.tap('Delete account');
  await ana.screenshot('delete-account');
  await ana.tap('Delete for good');

  await expect(ana.text('Your account is deleted')).toBeVisible();
  await expect(tablet.text('You were signed out.')).toBeVisible();
  for (const phone of [ana, tablet]) {
    await expect(phone.button('Send me a code')).toBeVisible();
    expect(await stored(phone)).not.toMatch(new RegExp(`${ana.id}|ana@|token`));
  }
  await expect(ana.call('getMe', {})).rejects.toMatchObject({ code: 'signed_out' });
});
