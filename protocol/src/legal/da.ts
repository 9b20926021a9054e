import type { en } from './en';

const privacy: typeof en.privacy = {
  title: 'Privatliv',
  summary:
    'Andre medlemmer ser kun din position, når du slår alarm, er på vej for at hjælpe eller deler en tur. Bavn viser ingen reklamer og sælger ingen data. Dine data opbevares i EU, i Irland.',
  sections: {
    identity: {
      heading: 'Hvem du er',
      paragraphs: [
        'Fra MitID gemmer Bavn et pseudonym og dit navn, men aldrig dit CPR-nummer. Har du navnebeskyttelse, vises du uden navn.',
        'Bavn gemmer også dine indstillinger, din kreds, dit abonnement og en adresse til notifikationer på din telefon. Din pinkode og en eventuel nødkode gemmes kun som hashværdier. Hverken appen eller din eksport viser, om du har en nødkode.',
      ],
    },
    idlePosition: {
      heading: 'Når der ikke sker noget',
      paragraphs: [
        'Når alarmer i nærheden er slået til, sender din telefon sin position cirka hvert 5. minut, hver gang du åbner Bavn, og når du har flyttet dig 250 m. Hvis du tillader det, sker det også, når appen er lukket eller ikke er i brug.',
        'Bavn gemmer kun den seneste af disse positioner og bruger den til at afgøre, om en alarm er tæt på dig. Slår du alarm eller tager af sted for at hjælpe, før telefonen har en nyere, er det den, der vises først. Den slettes, når du slår alarmer i nærheden fra eller logger ud.',
      ],
    },
    alarm: {
      heading: 'Når du slår alarm',
      paragraphs: [
        'Din kreds og medlemmer i nærheden ser dit navn og kan følge din position. Når alarmen slutter, mister medlemmer i nærheden din position, og din kreds får ingen nyere.',
        'Din telefon optager lyd og video. Optagelserne opbevares krypteret, og ingen andre medlemmer kan åbne dem.',
        'Afslutter du en alarm eller en tur med din nødkode, kører en alarm i det skjulte. Din telefon bliver ved med at sende position og lyd, også hvis du logger ud, og alle, der er alarmeret, kan se, at du har brugt nødkoden. En kontakt, du fjerner imens, beholder den alarm. Den skjulte del vises i din historik og eksport, når du har hentet alarmen frem eller afsluttet den.',
      ],
    },
    helping: {
      heading: 'Når du hjælper',
      paragraphs: [
        'Indtil du svarer, at du er på vej, indgår du kun i et antal. Derefter ser afsenderen dit navn og kan følge din position, til du melder fra, eller alarmen slutter. Melder du ikke fra, bliver dit navn stående i afsenderens historik. Uanset hvad kan afsenderen finde det i 30 dage for at kunne blokere dig.',
        'Alle på en alarm kan se, hvilke signaler der er sendt. Afsenderen ser også, hvem der har sendt dem. Signaler slettes sammen med alarmens positioner.',
      ],
    },
    walk: {
      heading: 'Når du deler en tur',
      paragraphs: [
        'Din kreds ser din position, rute, destination, forventede ankomst og dit batteriniveau, indtil du er fremme. Søgninger og ruter håndteres af Bavns egen server, som ikke gemmer, hvad du søger efter.',
      ],
    },
    blocking: {
      heading: 'Blokering og misbrug',
      paragraphs: [
        'Når du blokerer en person, får I ikke hinandens alarmer eller ture, og personen får ikke besked. Blokeringen tilhører dig. Den indeholder intet navn, kun en hashværdi af personens MitID-pseudonym, dannet med en hemmelig nøgle. Derfor virker den også, hvis personen sletter sin konto og melder sig ind igen. Den gemmes, indtil du ophæver den eller sletter din konto.',
        'Når en forbindelse eller anmodning i en kreds fjernes, kan I hver især finde den andens navn i 30 dage for at kunne blokere. Når en konto slettes, slettes også oplysningerne om, hvem ejeren har mødt. Derefter kan den hverken blokeres eller anmeldes.',
        'En anmeldelse af misbrug angiver alarmen, de to medlemmer og årsagen. Kun Bavn læser den, og den gemmes, indtil anmelderen sletter sin konto. Sletter den anmeldte sin konto, står kun samme slags hashværdi tilbage om personen. Udelukker Bavn et medlem, gemmes hashværdien, indtil udelukkelsen ophæves.',
      ],
    },
    retention: {
      heading: 'Hvad der gemmes, og hvor længe',
      paragraphs: [
        'Optagelser slettes 48 timer efter, at alarmen begyndte.',
        'Positioner, ruter og destinationer slettes 48 timer efter, at alarmen eller turen er slut. Slutter den, uden at det er bekræftet, at du er i sikkerhed, gemmes de i 30 dage, og din kreds kan se dem, fordi du kan være savnet.',
        'En besked, der ikke er nået frem til din telefon, venter i op til 30 dage.',
        'Tidspunkter og udfald for dine alarmer og ture, de alarmer, du har modtaget, dine svar og de problemer, du har meldt, gemmes, indtil du sletter din konto.',
      ],
    },
    providers: {
      heading: 'Hvad andre virksomheder får at vide',
      paragraphs: [
        'Kort tegnes af Apple på iPhone og af Google på Android. De får din IP-adresse, oplysninger om din telefon og det område, kortet viser. Åbner du en rutevejledning i en kortapp, får den at vide, hvor du skal hen.',
        'Hvis appen fejler, kan der blive sendt en rapport til Bugsnag, en amerikansk virksomhed, som behandler den uden for EU. Den indeholder fejlen, oplysninger om din telefon og et tilfældigt enheds-id, men hverken navn, position eller pinkode.',
        'MitID-brokeren får at vide, at du logger ind på Bavn. App Store eller Google Play står for din betaling, og Bavn ser aldrig dit betalingskort.',
      ],
    },
    rights: {
      heading: 'Dine rettigheder',
      paragraphs: [
        'Bavn bruger dine data til at levere den tjeneste, du har meldt dig til. Under Indstillinger kan du altid eksportere dine data og slette din konto, også uden abonnement.',
        'Den udgiver, der står på Bavns side i App Store eller Google Play, er dataansvarlig. Skriv til adressen dér, eller brug “Meld et problem”, hvis du vil have rettet data eller gøre indsigelse. Du kan klage til Datatilsynet.',
      ],
    },
  },
};

const terms: typeof en.terms = {
  title: 'Vilkår',
  summary:
    'Bavn formidler alarmer mellem sine medlemmer. Bavn erstatter ikke 112 og har ingen forbindelse til politiet, alarmcentralen eller andre myndigheder.',
  sections: {
    limits: {
      heading: 'Det kan Bavn ikke love',
      paragraphs: [
        'Hjælpere er privatpersoner, som selv vælger, om de kommer. Der er måske ingen i nærheden af dig. En alarm kræver strøm og forbindelse, og en position kan være forkert.',
        'Bavn er i beta og kan have fejl. Ring altid 112, hvis du er i fare.',
      ],
    },
    conduct: {
      heading: 'Dit ansvar',
      paragraphs: [
        'Din konto er personlig. Slå kun alarm, når du er utryg eller har brug for hjælp, og brug kun andre medlemmers navn og position til at hjælpe dem.',
        'Når du hjælper, kommer din egen sikkerhed først, og du har ingen særlige beføjelser. Du har selv ansvaret for, hvordan du bruger og deler dine optagelser.',
        'Misbruger du Bavn, kan du blive udelukket fra at modtage alarmer fra fremmede. Din egen SOS og din kreds virker stadig.',
      ],
    },
    subscription: {
      heading: 'Abonnement',
      paragraphs: [
        'De første 3 måneder er gratis og bliver ikke automatisk til et abonnement. Derefter kræver det et måneds- eller årsabonnement at slå alarm eller starte en tur. Det er stadig gratis at hjælpe og følge andre.',
        'Du betaler via App Store eller Google Play til den pris, der vises før købet. Abonnementet fornyes, indtil du opsiger det dér. Du kan opsige når som helst og beholder det resten af den periode, du har betalt for. Refusion følger butikkens regler og dine rettigheder som forbruger.',
      ],
    },
    leaving: {
      heading: 'Hvis du forlader Bavn',
      paragraphs: [
        'Du kan altid slette din konto under Indstillinger. Det opsiger ikke dit abonnement i butikken.',
      ],
    },
  },
};

const accountDeletion: typeof en.accountDeletion = {
  title: 'Slet din konto',
  summary:
    'Du kan selv slette din Bavn-konto. Det sker med det samme og kan ikke fortrydes.',
  sections: {
    onWeb: {
      heading: 'Her på siden, uden appen',
      paragraphs: [
        'Log ind med MitID ovenfor, og bekræft med din pinkode. Har du glemt den, kan du vælge en ny. Bavn har hverken din mailadresse eller dit telefonnummer, så kun MitID kan bevise, at kontoen er din. Cookies knytter dit login til din browser i 30 minutter.',
      ],
    },
    inApp: {
      heading: 'I appen',
      paragraphs: [
        'Åbn Indstillinger, vælg “Slet konto”, og tast din pinkode. Afslut først en igangværende alarm eller tur.',
      ],
    },
    scope: {
      heading: 'Det bliver slettet',
      paragraphs: [
        'Din profil og kreds samt dine alarmer, svar, ture, positioner, optagelser, signaler, blokeringer, køb, anmeldelser og meldte problemer. Dit navn fjernes fra andre medlemmers historik.',
        'Har nogen blokeret eller anmeldt dig, eller har Bavn udelukket dig, bliver en hashværdi uden dit navn stående, så blokeringen, anmeldelsen eller udelukkelsen stadig gælder, hvis du melder dig ind igen.',
      ],
    },
    billing: {
      heading: 'Opsig også dit abonnement',
      paragraphs: [
        'Betalingen stopper ikke, fordi du sletter din konto. Opsig dit abonnement i App Store eller Google Play.',
      ],
    },
  },
};

export const da = { privacy, terms, accountDeletion };
