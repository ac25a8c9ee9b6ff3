import { notificationsOn, openTab, sees, tap } from '../support/phone';
import { mailedCode } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Kasia’s Polish phone gets a Polish app, mail and notification, until she chooses Spanish', async ({
  company,
  scene,
  server,
}) => {
  const kasia = await company.hire('Kasia Nowak');
  const phone = await scene.phone(undefined, { languageTags: ['pl-PL'] });
  const account = async () => (await kasia.get('/me')).body;
  await phone.reload();

  await sees(phone, 'Witaj w Shiftlark', 'Polski');
  await phone.getByRole('radio', { name: 'E-mail' }).click();
  await phone.getByRole('textbox', { name: 'E-mail' }).fill('kasia');
  await tap(phone, 'Dalej');
  await sees(phone, /^Wpisz adres e-mail/);
  await phone.getByRole('textbox', { name: 'E-mail' }).fill(kasia.email);
  const code = await mailedCode(server.inbox, kasia.email, () => tap(phone, 'Dalej'));
  expect(server.inbox.messagesTo(kasia.email)[0]).toMatchObject({
    subject: `${code} to Twój kod logowania do Shiftlark`,
    text: expect.stringContaining('Dzień dobry, Kasia!'),
  });
  await phone.getByRole('textbox', { name: '6-cyfrowy kod' }).fill(code);
  await sees(phone, 'Dzień dobry, Kasia', 'Brak przydzielonych zmian');
  await expect.poll(account).toMatchObject({ user: { language: 'pl' } });

  await company.addShift([kasia], { start: '2027-06-11T14:00:00+01:00', end: '2027-06-11T18:00:00+01:00' });
  await sees(phone, 'Piątek, 11 czerwca');
  await expect
    .poll(() => notificationsOn(phone))
    .toContainEqual(
      expect.objectContaining({ title: 'Nowa zmiana', body: 'Harbour House, pt. 11 cze, 14:00–18:00.' }),
    );

  await openTab(phone, 'Profil');
  await tap(phone, /^Język/);
  await phone.getByRole('radio', { name: 'Español' }).click();
  await sees(phone, 'Idioma');
  await expect.poll(account).toMatchObject({ user: { language: 'es' } });
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(window.phone.state().reminders)))
    .toContain('Tu turno empieza a las 14:00');

  await phone.reload();
  await sees(phone, 'Buenos días, Kasia', 'Viernes, 11 de junio');
});
