const en = {
  signIn: 'Log on with MitID to delete',
  signInAgain: 'Log on with MitID again',
  formatIdentity: (name: string | null) =>
    name ? `You are logged on as ${name}.` : 'You are logged on.',
  permanence: 'Deletion takes effect at once and cannot be undone.',
  pin: 'Your Bavn PIN',
  submit: 'Delete my account',
  reset: {
    title: 'Forgot your PIN?',
    pin: 'New PIN, 4 to 6 digits',
    repeatedPin: 'Repeat the new PIN',
    submit: 'Save PIN',
  },
  deleted: {
    title: 'Your account is deleted',
    summary: 'You can now remove the app from your phone.',
  },
  messages: {
    cancelled: 'You left MitID before it was finished.',
    refused: 'MitID could not verify you.',
    unreachable: 'MitID did not answer. Try again in a moment.',
    expired: 'Your logon has expired, or your browser does not allow cookies.',
    noAccount:
      'This MitID has no Bavn account. It may already have been deleted.',
    pinFormat: 'A PIN has 4 to 6 digits.',
    newPinFormat: 'The new PIN needs 4 to 6 digits. Your PIN is unchanged.',
    pinMismatch: 'The two PINs were not the same. Your PIN is unchanged.',
    pinWrong: 'Wrong PIN. Your account is not deleted.',
    pinNotSet: 'You have no PIN yet. Choose one under “Forgot your PIN?”.',
    pinLocked: 'Too many wrong PINs. You can try again within a minute.',
    pinSaved:
      'Your new PIN is saved, also for the app. Enter it to delete your account.',
    alarmOrWalk:
      'An alarm or a walk is running. End it in the app, or come back when it has run out.',
    tryLater: 'That did not work. Try again later.',
  },
};

const da: typeof en = {
  signIn: 'Log ind med MitID for at slette',
  signInAgain: 'Log ind med MitID igen',
  formatIdentity: name =>
    name ? `Du er logget ind som ${name}.` : 'Du er logget ind.',
  permanence: 'Sletningen sker med det samme og kan ikke fortrydes.',
  pin: 'Din pinkode til Bavn',
  submit: 'Slet min konto',
  reset: {
    title: 'Har du glemt din pinkode?',
    pin: 'Ny pinkode, 4 til 6 cifre',
    repeatedPin: 'Gentag den nye pinkode',
    submit: 'Gem pinkode',
  },
  deleted: {
    title: 'Din konto er slettet',
    summary: 'Du kan nu fjerne appen fra din telefon.',
  },
  messages: {
    cancelled: 'Du forlod MitID undervejs.',
    refused: 'MitID kunne ikke bekræfte dig.',
    unreachable: 'MitID svarede ikke. Prøv igen om lidt.',
    expired: 'Dit login er udløbet, eller din browser tillader ikke cookies.',
    noAccount:
      'Der hører ingen Bavn-konto til dette MitID. Den er måske allerede slettet.',
    pinFormat: 'En pinkode har 4 til 6 cifre.',
    newPinFormat:
      'Den nye pinkode skal have 4 til 6 cifre. Din pinkode er uændret.',
    pinMismatch: 'De to pinkoder var ikke ens. Din pinkode er uændret.',
    pinWrong: 'Forkert pinkode. Din konto er ikke slettet.',
    pinNotSet:
      'Du har ingen pinkode endnu. Vælg en under “Har du glemt din pinkode?”.',
    pinLocked: 'For mange forkerte pinkoder. Du kan prøve igen om et minut.',
    pinSaved:
      'Din nye pinkode er gemt og gælder også i appen. Tast den for at slette din konto.',
    alarmOrWalk:
      'En alarm eller en tur er i gang. Afslut den i appen, eller kom tilbage, når den er udløbet.',
    tryLater: 'Det lykkedes ikke. Prøv igen senere.',
  },
};

export const TEXTS = { da, en };

export type MessageKey = keyof typeof en.messages;
