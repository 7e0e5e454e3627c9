- term: Abmeldung
  definition: Telling the registration office that you have left your home and are not taking another in Germany.
  guide: address-registration
- term: Agentur für Arbeit
  definition: The public employment agency. It helps with the job search and pays unemployment benefit.
  guide: finding-a-job
- term: Anerkennung
  definition: The official check of whether a foreign qualification equals a German one.
  guide: recognition-of-qualifications
- term: Anhörung
  definition: In an asylum case, the interview in which you explain why you need protection.
  guide: asylum
- term: Anmeldung
  definition: Registering your address with the town, within 2 weeks of moving in.
  guide: address-registration
- term: Apotheke
  definition: A pharmacy, marked with a red letter A.
  guide: pharmacy-and-urgent-care
- term: Arbeitsgericht
  definition: The labour court, which decides disputes about wages and dismissal.
  guide: rights-at-work
- term: Aufenthaltsgestattung
  definition: The document that lets you stay while your asylum case is decided.
  guide: asylum
- term: Aufenthaltstitel
  aliases: [Aufenthaltserlaubnis]
  definition: A permit that lets a non-EU citizen live in Germany.
  guide: residence-permit
- term: Aufhebungsvertrag
  definition: An agreement to end a job. Signing one can delay unemployment benefit.
  guide: rights-at-work
- term: Ausbildung
  definition: Vocational training, usually paid work in a company combined with school.
  guide: finding-a-job
- term: Ausländerbehörde
  aliases: [Ausländeramt]
  definition: The local immigration office, which issues and extends residence permits.
  guide: residence-permit
- term: BaFin
  definition: The authority that supervises banks, insurers and payment services.
  guide: bank-account
- term: BAföG
  definition: State aid for students, part grant and part loan. It is rarely open to people on a student permit.
- term: BAMF
  definition: The Federal Office for Migration and Refugees. It decides asylum cases and funds integration courses.
  guide: asylum
- term: Basiskonto
  definition: A basic bank account that banks may refuse only for a few reasons set by law.
  guide: bank-account
- term: Beratungshilfe
  definition: State help with the cost of a lawyer's advice, for people with little money.
  guide: free-legal-help
- term: Betriebsrat
  definition: A works council, elected by the staff to represent them.
  guide: rights-at-work
- term: Blaue Karte EU
  aliases: [Blue Card]
  definition: A residence permit mainly for graduates whose job pays above a set salary.
  guide: start-working
- term: Bundesland
  definition: One of Germany's 16 states.
  guide: start-relocating
- term: Bürgeramt
  aliases: [Bürgerbüro, Einwohnermeldeamt]
  definition: The town office where you register your address.
  guide: address-registration
- term: Chancenkarte
  definition: The opportunity card, a permit for looking for skilled work.
  guide: start-working
- term: Clearingstelle
  definition: An advice office that helps uninsured people get health cover or treatment.
  guide: care-without-insurance
- term: Deutschlandticket
  definition: A monthly subscription for local and regional transport across Germany.
  guide: public-transport
- term: Duldung
  definition: A paper that says deportation is paused. It is not a residence permit.
  guide: residence-permit
- term: Familienkasse
  definition: The office that pays child benefit and the child supplement.
  guide: start-family
- term: Familiennachzug
  definition: Moving to Germany to join a close relative who lives here.
  guide: family-reunion
- term: Familienversicherung
  definition: Cover for children and a low-earning spouse through a member of a public health fund.
  guide: health-insurance
- term: Fiktionsbescheinigung
  definition: A certificate that your stay is lawful while the immigration office decides on your application.
  guide: renewing-your-permit
- term: Finanzamt
  definition: The local tax office.
  guide: tax-id-and-income-tax
- term: Frauenhaus
  definition: A refuge for women and their children who are escaping violence.
  guide: leaving-abuse
- term: Gesundheitskarte
  definition: The card from your public health fund that you show at the doctor's and the pharmacy.
  guide: health-insurance
- term: Hausarzt
  definition: A family doctor, your first contact when you are ill.
  guide: seeing-a-doctor
- term: Immatrikulation
  definition: Enrolment at a university.
  guide: university
- term: Integrationskurs
  definition: The state course in German up to level B1 and in life in Germany.
  guide: learning-german
- term: Jobcenter
  definition: The office that pays basic income support to people who are able to work.
- term: Jugendamt
  definition: The youth welfare office, responsible for childcare places and child protection.
  guide: school-and-childcare
- term: Kaltmiete
  definition: Base rent, without heating and other running costs.
  guide: finding-a-home
- term: Kaution
  definition: A rental deposit, at most 3 months' base rent.
  guide: tenants-rights
- term: Kirchensteuer
  definition: Church tax, paid with income tax by members of certain religious communities.
  guide: tax-id-and-income-tax
- term: Kita
  definition: A daycare centre for children below school age.
  guide: school-and-childcare
- term: Krankenkasse
  definition: A public health insurance fund.
  guide: health-insurance
- term: Lastschrift
  definition: A direct debit, with which a company collects money from your account.
  guide: bank-account
- term: Mahnbescheid
  definition: A court's payment order. You have 2 weeks from delivery to object.
  guide: credit-and-debt
- term: Meldebescheinigung
  definition: The certificate that proves your registered address.
  guide: address-registration
- term: Mieterverein
  definition: A tenants' association that gives its members legal advice.
  guide: tenants-rights
- term: Migrationsberatung
  definition: A free, confidential advice centre for migrants.
  guide: free-legal-help
- term: Mindestlohn
  definition: The legal minimum pay for an hour of work.
  guide: rights-at-work
- term: Minijob
  definition: A small job with a monthly earnings cap. It gives no health insurance.
  guide: finding-a-job
- term: Nebenkosten
  definition: A building's running costs, paid monthly with the rent and settled once a year.
  guide: household-bills
- term: Niederlassungserlaubnis
  definition: The settlement permit, a residence permit with no end date.
  guide: permanent-residence-and-citizenship
- term: Notaufnahme
  definition: A hospital's emergency department.
  guide: pharmacy-and-urgent-care
- term: Probezeit
  definition: The trial period at the start of a job, when notice is shorter.
  guide: rights-at-work
- term: Rundfunkbeitrag
  definition: The broadcasting fee that each home pays, even without a television.
  guide: household-bills
- term: SCHUFA
  definition: The company whose credit records landlords and banks check.
  guide: credit-and-debt
- term: Schulpflicht
  definition: The legal duty of children to attend school.
  guide: school-and-childcare
- term: Semesterbeitrag
  definition: The fee that students pay each semester for services and often transport.
  guide: university
- term: Sozialamt
  definition: The social welfare office of a town or district.
  guide: emergency-shelter
- term: Sozialversicherungsnummer
  definition: Your social insurance number, used for pension contributions.
  guide: tax-id-and-income-tax
- term: Sperrkonto
  definition: A blocked account that proves your funds for a visa and pays out a fixed sum monthly.
  guide: start-studying
- term: Steuer-ID
  definition: Your lifelong tax identification number, sent by post after your first registration.
  guide: tax-id-and-income-tax
- term: Studierendenwerk
  aliases: [Studentenwerk]
  definition: The public body that runs student halls, canteens and advice services.
  guide: start-studying
- term: Übergabeprotokoll
  definition: A signed record of a home's condition when the keys change hands.
  guide: tenants-rights
- term: Verbraucherzentrale
  definition: A consumer advice centre for problems with contracts and bills.
  guide: free-legal-help
- term: Verpflichtungserklärung
  definition: A sponsor's binding promise to repay public money spent on a newcomer's living costs.
  guide: family-reunion
- term: Volkshochschule
  aliases: [VHS]
  definition: A public adult education centre with low-cost courses.
  guide: learning-german
- term: Warmmiete
  definition: Rent including running costs and usually heating. Electricity is normally extra.
  guide: finding-a-home
- term: Widerspruch
  definition: A formal objection to an office's decision.
  guide: free-legal-help
- term: Wohngemeinschaft
  aliases: [WG]
  definition: A shared home in which each person has their own room.
  guide: finding-a-home
- term: Wohnungsgeberbestätigung
  definition: The form on which your landlord confirms that you moved in. You need it to register.
  guide: address-registration
