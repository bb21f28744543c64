import { hasUnpaidTime } from './payments';
import { buildReminders } from './reminders';
import { getCarLabel } from './stays';
import { formatClockTime } from './time';

/**
 * The reminders of a stay whose payment is running. They say when it stops; if that is before the
 * planned end, two more come by that earlier time.
 *
 * @returns {import('./reminders').Reminder[]}
 */
export function buildPaidStayReminders(stay, options) {
  const { t } = options;
  const { startedAt, paidUntil } = stay.payment;
  const time = formatClockTime(paidUntil);
  const stayReminders = buildReminders(stay, options);

  if (!hasUnpaidTime(stay)) {
    const notice = t('payments.reminders.stopsToo', { time });
    return stayReminders.map((reminder) =>
      reminder.kind === 'overdue' ? reminder : { ...reminder, body: `${reminder.body} ${notice}` },
    );
  }

  const paidPeriod = { ...stay, startAt: startedAt, plannedEndAt: paidUntil };
  const paymentReminders = buildReminders(paidPeriod, options)
    .filter(({ kind }) => kind !== 'overdue')
    .map((reminder) => ({
      ...reminder,
      title: t(`payments.reminders.${reminder.kind}.title`, { time }),
      body: t(`payments.reminders.${reminder.kind}.body`, { subject: getCarLabel(stay, t), time }),
    }));
  return [...paymentReminders, ...stayReminders];
}
