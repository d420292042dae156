/** French is typed against English, so a missing or stray key fails the type check. */
export const defineMessages = <Messages>(
  en: Messages,
  fr: NoInfer<Messages>,
) => ({ en, fr });
