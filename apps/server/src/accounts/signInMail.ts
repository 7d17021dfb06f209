import { CODE_LIFETIME_MIN as MINUTES } from '@scenic/core/accounts/signIn';
import type { Language } from '@scenic/core/profile/settings';

interface Wording {
  subject: string;
  intro: string;
  lifetime: string;
  notYou: string;
}

const WORDINGS: Record<Language, Wording> = {
  en: {
    subject: 'Your sign-in code',
    intro: 'Enter this code in Scenic to sign in:',
    lifetime: `It works once, for ${MINUTES} minutes.`,
    notYou: 'If you did not ask for it, you can ignore this e-mail.',
  },
  fr: {
    subject: 'Votre code de connexion',
    intro: 'Saisissez ce code dans Scenic pour vous connecter :',
    lifetime: `Il est valable une seule fois, pendant ${MINUTES} minutes.`,
    notYou: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  de: {
    subject: 'Dein Anmeldecode',
    intro: 'Gib diesen Code in Scenic ein, um dich anzumelden:',
    lifetime: `Er gilt einmal und für ${MINUTES} Minuten.`,
    notYou: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  es: {
    subject: 'Tu código de acceso',
    intro: 'Introduce este código en Scenic para iniciar sesión:',
    lifetime: `Sirve una sola vez, durante ${MINUTES} minutos.`,
    notYou: 'Si no lo has pedido, puedes ignorar este correo.',
  },
  it: {
    subject: 'Il tuo codice di accesso',
    intro: 'Inserisci questo codice in Scenic per accedere:',
    lifetime: `Vale una sola volta, per ${MINUTES} minuti.`,
    notYou: 'Se non l’hai richiesto, puoi ignorare questa e-mail.',
  },
  nl: {
    subject: 'Je inlogcode',
    intro: 'Voer deze code in Scenic in om in te loggen:',
    lifetime: `De code werkt één keer en is ${MINUTES} minuten geldig.`,
    notYou: 'Heb je er niet om gevraagd, dan kun je deze e-mail negeren.',
  },
  pt: {
    subject: 'O teu código de acesso',
    intro: 'Introduz este código no Scenic para iniciares sessão:',
    lifetime: `Só pode ser usado uma vez, durante ${MINUTES} minutos.`,
    notYou: 'Se não o pediste, podes ignorar este e-mail.',
  },
};

export function signInMail(code: string, language: Language): { subject: string; text: string } {
  const { subject, intro, lifetime, notYou } = WORDINGS[language];
  return { subject: `${subject}: ${code}`, text: `${intro}\n\n${code}\n\n${lifetime}\n${notYou}\n` };
}
