export async function captureRecovery(phone, seeder) {
  // A date that cannot be formatted makes the wallet throw while it renders.
  const entry = { id: '1', amount: 1, reason: 'share', createdAt: 'invalid' };
  await phone.rewriteResponses(/^\/credit-entries$/, (page) => ({ ...page, items: [entry] }));
  phone.expectProblem(/Invalid time value/);
  await phone.signIn(await seeder.createDriver());
  await phone.openTab('Wallet');
  await phone.capture('recovery', 'common.recovery.title');
}
