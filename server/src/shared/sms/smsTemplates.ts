import type {Language} from '../../../../contract/schemas/languages';

/**
 * Every text that the server sends. Operators register these wordings, so changing one needs an
 * upgrade step. None holds a name or clinical detail: the code tells a family whom a text is for.
 */
export const SMS_TEMPLATES = {
  phoneCode: {
    en: '{code} is your Turnwell code. It works for {minutes} minutes. Do not share it with anyone.',
    hi: '{code} आपका Turnwell कोड है। यह {minutes} मिनट तक चलेगा। इसे किसी को न बताएँ।',
  },
  tokenLink: {
    en: '{clinic} (patient {patientCode}): Your token is {token}. See your place in the queue: {link}',
    hi: '{clinic} (मरीज़ {patientCode}): आपका टोकन {token} है। कतार में अपनी जगह देखें: {link}',
  },
  turnNear: {
    en: '{clinic} (patient {patientCode}): Your turn is near, token {token}. Please come to the clinic now.',
    hi: '{clinic} (मरीज़ {patientCode}): टोकन {token}, आपकी बारी आने वाली है। कृपया अभी क्लिनिक आएँ।',
  },
  turnNearLater: {
    en: '{clinic} (patient {patientCode}): Your turn is near, token {token}. Please come by {time}, when the doctor is in.',
    hi: '{clinic} (मरीज़ {patientCode}): टोकन {token}, आपकी बारी आने वाली है। डॉक्टर {time} पर आएँगे, कृपया तब तक आ जाएँ।',
  },
  followUpSet: {
    en: '{clinic} (patient {patientCode}): Your follow-up visit is on {date}.',
    hi: '{clinic} (मरीज़ {patientCode}): आपका फ़ॉलो-अप {date} को है।',
  },
  followUpMoved: {
    en: '{clinic} (patient {patientCode}): Your follow-up visit has moved to {date}.',
    hi: '{clinic} (मरीज़ {patientCode}): आपका फ़ॉलो-अप अब {date} को है।',
  },
  followUpCancelled: {
    en: '{clinic} (patient {patientCode}): Your follow-up visit on {date} is cancelled.',
    hi: '{clinic} (मरीज़ {patientCode}): {date} का आपका फ़ॉलो-अप रद्द कर दिया गया है।',
  },
  followUpReminder: {
    en: '{clinic} (patient {patientCode}): Reminder: your follow-up visit is on {date}.',
    hi: '{clinic} (मरीज़ {patientCode}): याद रखें: आपका फ़ॉलो-अप {date} को है।',
  },
  followUpReassigned: {
    en: '{clinic} (patient {patientCode}): Your follow-up visit is now with {doctor}, on {date}.',
    hi: '{clinic} (मरीज़ {patientCode}): आपका फ़ॉलो-अप अब {doctor} के साथ {date} को है।',
  },
  appointmentBooked: {
    en: '{clinic} (patient {patientCode}): Your appointment with {doctor} is on {date} at {time}.',
    hi: '{clinic} (मरीज़ {patientCode}): {doctor} के साथ आपका अपॉइंटमेंट {date} को {time} पर है।',
  },
  appointmentMoved: {
    en: '{clinic} (patient {patientCode}): Your appointment has moved to {date} at {time}, with {doctor}.',
    hi: '{clinic} (मरीज़ {patientCode}): आपका अपॉइंटमेंट अब {date} को {time} पर {doctor} के साथ है।',
  },
  appointmentCancelled: {
    en: '{clinic} (patient {patientCode}): Your appointment on {date} at {time} is cancelled.',
    hi: '{clinic} (मरीज़ {patientCode}): {date} को {time} का आपका अपॉइंटमेंट रद्द कर दिया गया है।',
  },
  appointmentReminder: {
    en: '{clinic} (patient {patientCode}): Reminder: your appointment with {doctor} is on {date} at {time}.',
    hi: '{clinic} (मरीज़ {patientCode}): याद रखें: {doctor} के साथ आपका अपॉइंटमेंट {date} को {time} पर है।',
  },
} as const satisfies Record<string, Record<Language, string>>;
