/** A system setting that stops the fixes with the screen off, in spite of the foreground service. */
export type PowerRestriction = 'batterySaver' | 'backgroundRestricted';

/** What the user is told before an outing. `notificationsOff` prevents the stop alert. */
export type StartRestriction = PowerRestriction | 'notificationsOff';
