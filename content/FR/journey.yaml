- id: choose-long-stay-visa
  title: Request the long-stay visa that fits your plans
  description: Decide first whether you will earn money in France, because the visiteur visa rules that out.
  appliesTo: People who are not EU, EEA or Swiss citizens.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  due:
    anchor: arrival
    amount: -3
    unit: months
    rule: Around 3 months before the move is a sensible time to apply.
    legal: false

- id: order-civil-records
  title: Order full birth and marriage certificates
  description: The health fund and the préfecture will both want them, often with an apostille and a sworn translation.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  due:
    anchor: arrival
    amount: -2
    unit: months
    rule: Ordering 2 months ahead leaves time for stamps and translation.
    legal: false

- id: bridge-health-cover
  title: Insure your health for the first months
  description: Without a job, public cover generally opens only after 3 months here, and the file takes longer still.
  movers: [relocating]
  phase: beforeYouGo
  guide: health-insurance

- id: secure-admission
  title: Secure your admission
  description: Use Études en France if it operates where you live. Some first-year requests close in the December before the course.
  movers: [studying]
  phase: beforeYouGo
  guide: university

- id: request-student-visa
  title: Request your student visa
  description: Apply on France-Visas as soon as you are admitted, since summer appointments go fast.
  appliesTo: Students who are not EU, EEA or Swiss citizens.
  movers: [studying]
  phase: beforeYouGo
  waitsFor: [secure-admission]
  guide: start-studying
  documents: [Admission letter, Passport, Proof of funds, Proof of housing]
  due:
    anchor: studyStart
    amount: -3
    unit: months
    rule: It is wise to start 3 months before classes.
    legal: false

- id: find-student-housing
  title: Line up a room and a guarantor
  description: Ask your school about residences, and obtain a Visale certificate before signing. Budget without housing aid unless you know that you meet its rules.
  movers: [studying]
  phase: beforeYouGo
  guide: renting

- id: get-work-authorisation
  title: Have your employer obtain the work authorisation
  description: The company applies online and sends you the approval. Ask whether a talent permit would suit you better.
  appliesTo: Workers who are not EU, EEA or Swiss citizens, except those on talent routes.
  movers: [working]
  phase: beforeYouGo
  guide: start-working
  due:
    anchor: workStart
    amount: -4
    unit: months
    rule: Suggest that the employer begins about 4 months ahead.
    legal: false

- id: request-work-visa
  title: Request your work visa
  description: The type follows your contract. Give notice at home only when it is in your passport.
  appliesTo: Workers who are not EU, EEA or Swiss citizens.
  movers: [working]
  phase: beforeYouGo
  waitsFor: [get-work-authorisation]
  guide: start-working
  documents: [Work contract, Work authorisation if required, Passport, Diplomas]

- id: check-diploma
  title: Find out if your diploma needs approval
  description: Health professions, law and several trades cannot be practised on a foreign diploma alone.
  appliesTo: Workers in a regulated profession.
  movers: [working]
  phase: beforeYouGo
  guide: qualifications

- id: check-schengen-rules
  title: See whether you need a Schengen visa
  description: Look at your passport's dates too, and remember that recent days in other Schengen countries count towards the 90.
  appliesTo: Visitors from outside the EU, EEA and Switzerland.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  due:
    anchor: arrival
    amount: -2
    unit: months
    rule: Looking 2 months ahead leaves time for a visa appointment.
    legal: false

- id: arrange-lodging-proof
  title: Get proof of where you will stay
  description: Print your bookings, or ask your host to obtain an attestation d'accueil from their town hall. A visa request needs this as well.
  appliesTo: Visitors from outside the EU, EEA and Switzerland.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling

- id: insure-trip
  title: Arrange medical cover for the trip
  description: French hospitals bill visitors. Europeans should carry their health insurance card, and others a travel policy.
  movers: [travelling]
  phase: beforeYouGo
  guide: care-without-insurance

- id: prepare-customs
  title: Check your bags against customs rules
  description: Declare cash from €10,000, carry prescriptions, and bring no meat or dairy from outside the EU.
  movers: [travelling]
  phase: beforeYouGo
  guide: entry-and-customs

- id: identify-family-procedure
  title: Identify your family's procedure
  description: It differs for relatives of French citizens, Europeans, talent card holders, refugees and other residents.
  movers: [family]
  phase: beforeYouGo
  guide: start-family

- id: prepare-family-file
  title: Prepare the family file
  description: Make names and dates agree on every certificate. For regroupement familial, the person in France sends the file to OFII first.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [identify-family-procedure]
  guide: family-reunion
  documents: [Full birth certificates, Marriage certificate, Sponsor's permit or identity card, Lease and payslips if required]

- id: request-family-visas
  title: Request the visas at the French consulate
  description: Relatives should wait abroad for the right visa instead of entering as tourists.
  appliesTo: Relatives who are not EU, EEA or Swiss citizens.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [prepare-family-file]
  guide: family-reunion

- id: secure-shelter
  title: Settle where you will sleep
  description: If you have no safe place, ring 115 and try again each day until a bed is found.
  movers: [startingOver]
  phase: firstDays
  guide: emergency-shelter

- id: meet-social-worker
  title: Meet a social worker and fix a postal address
  description: The town's CCAS can point you to food, health cover and, if you have no stable home, an address for letters.
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over

- id: review-legal-position
  title: Have your situation reviewed for free
  description: Take all your papers to a point-justice or an association. If any letter orders you to leave France, go today.
  movers: [startingOver]
  phase: firstDays
  guide: legal-help

- id: register-asylum-request
  title: If you need protection, go to a SPADA
  description: Apply at once, then follow the dates on the papers you are given. Time limits changed in June 2026.
  appliesTo: Only those who would be in danger in their own country.
  movers: [startingOver]
  phase: firstDays
  guide: asylum

- id: seek-abuse-support
  title: If a partner is violent, talk to a support line
  description: Ring 3919 or 116 006 about housing, a protection order and your permit. In danger, ring 17 or text 114.
  appliesTo: Only those affected by abuse.
  movers: [startingOver]
  phase: firstDays
  guide: domestic-abuse

- id: buy-sim
  title: Connect your phone
  description: A prepaid SIM needs only your passport. A plan from another EU country may already work here.
  movers: [relocating, studying, working, travelling, family, startingOver]
  phase: firstDays
  guide: phone-and-internet
  due:
    anchor: arrival
    amount: 3
    unit: days
    rule: Handy to have by your third day.
    legal: false

- id: get-transport-pass
  title: Get tickets or a pass for local transport
  description: Validate on every trip. Employees can claim back half the price of a season ticket.
  movers: [travelling, studying, working]
  phase: firstDays
  guide: public-transport

- id: save-emergency-numbers
  title: Save 112 and 15 in your phone
  description: Note the address and door code of the place where you are staying, as an operator will ask for them.
  movers: [travelling]
  phase: firstDays
  guide: urgent-care

- id: review-exit-date
  title: Review your leaving date before changing plans
  description: Extra days anywhere in the Schengen area count towards the same limit, and a visa may allow fewer than 90.
  appliesTo: Visitors from outside the EU, EEA and Switzerland.
  movers: [travelling]
  phase: firstMonth
  guide: start-travelling

- id: pay-cvec-and-enrol
  title: Pay the CVEC and complete your enrolment
  description: The school needs your CVEC certificate before it issues a student card.
  movers: [studying]
  phase: firstDays
  guide: start-studying
  documents: [CVEC certificate, Admission letter, Passport and visa, Original diplomas]
  due:
    anchor: studyStart
    amount: -1
    unit: weeks
    rule: Try to finish a week before teaching starts, or by your school's own date.
    legal: false

- id: validate-visa
  title: Validate your VLS-TS online
  description: Pay the tax on the ANEF site and save the confirmation. Without it, your stay becomes unlawful after the third month.
  appliesTo: Holders of a VLS-TS long-stay visa.
  movers: [relocating, studying, working, family]
  phase: firstDays
  guide: validate-visa
  documents: [Passport with visa, Date of entry, French address, Bank card]
  due:
    anchor: arrival
    amount: 3
    unit: months
    rule: Within 3 months of arriving in France.
    legal: true
    source:
      title: Long-stay visas
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16162
      publisher: Service Public

- id: request-first-card
  title: If your visa says so, request a residence card
  description: Follow your préfecture's instructions straight away, because appointments can be hard to find.
  appliesTo: Only holders of a visa marked "carte de séjour à solliciter".
  movers: [relocating, studying, working, family]
  phase: firstDays
  guide: validate-visa
  documents: [Passport with visa, Proof of address, Digital photo code]
  due:
    anchor: arrival
    amount: 2
    unit: months
    rule: Within 2 months of arriving in France.
    legal: true
    source:
      title: Long-stay visas
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16162
      publisher: Service Public

- id: request-eu-family-card
  title: If you join an EU, EEA or Swiss citizen, request your card
  description: Apply on the ANEF site as the family member of a European citizen. A late request brings an extra charge.
  appliesTo: Only adults from outside the EU, EEA and Switzerland who join a citizen of one of those countries other than France.
  movers: [family]
  phase: firstDays
  guide: start-family
  due:
    anchor: arrival
    amount: 3
    unit: months
    rule: Within 3 months of entering France.
    legal: true
    source:
      title: Residence card for a European citizen's relative
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F19315
      publisher: Service Public

- id: open-account
  title: Open an account and download your RIB
  description: Pay, refunds and benefits all need it. After a refusal, ask the Banque de France to name a bank.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: bank-account
  documents: [Identity document, Proof of address or host's letter]
  due:
    anchor: arrival
    amount: 2
    unit: weeks
    rule: Aim for your second week, as other steps depend on it.
    legal: false

- id: sign-lease
  title: Prepare your dossier and sign a lease
  description: Have the file ready before viewings, and pay nothing until you sign.
  movers: [relocating, working]
  phase: firstMonth
  guide: renting
  documents: [Identity and residence documents, Proof of income, Guarantor's papers]

- id: insure-home
  title: Take out home insurance and an energy contract
  description: The landlord needs the insurance certificate before handing over keys. The energy contract becomes your proof of address.
  appliesTo: People moving into their own rented home.
  movers: [relocating, studying, working]
  phase: firstMonth
  waitsFor: [sign-lease, find-student-housing]
  guide: household-bills
  due:
    anchor: moveIn
    amount: -1
    unit: weeks
    rule: Best done a week before you collect the keys.
    legal: false

- id: correct-inventory
  title: Report anything missing from the état des lieux
  description: You have 10 calendar days from the entry inspection, which may be earlier than the day you move in. Write by registered letter.
  appliesTo: Tenants.
  movers: [relocating, studying, working]
  phase: firstMonth
  waitsFor: [sign-lease, find-student-housing]
  guide: deposit-and-notice

- id: join-health-insurance
  title: Apply for public health cover
  description: Workers, students and refugees can apply immediately. Most others prepare the file now and send it after 3 months of residence.
  appliesTo: Lawful residents. People with no permit can ask about state medical aid instead.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  waitsFor: [open-account]
  guide: health-insurance
  documents: [Passport and permit, Full birth certificate unless you fled your country, Proof of address, RIB]

- id: enrol-children
  title: Enrol your children in school
  description: Go to the mairie for primary school, or to the education office for ages 11 and up.
  appliesTo: Parents of children aged 3 to 16.
  movers: [relocating, family, startingOver]
  phase: firstMonth
  guide: school
  documents: [Child's birth record or passport, Proof of address, Vaccination book]
  due:
    anchor: moveIn
    amount: 1
    unit: weeks
    rule: Go during your first week at the address if you can.
    legal: false

- id: attend-ofii
  title: Attend your OFII appointments
  description: The interview, French test and civic classes count towards a longer permit later.
  appliesTo: People whom OFII calls in.
  movers: [relocating, working, family]
  phase: settlingIn
  guide: validate-visa

- id: declare-doctor
  title: Declare a médecin traitant
  description: Until you name a regular doctor, your refunds can be lower.
  movers: [relocating, studying, working, family, startingOver]
  phase: settlingIn
  waitsFor: [join-health-insurance]
  guide: doctors
  due:
    anchor: arrival
    amount: 5
    unit: months
    rule: Try to have one by your fifth month.
    legal: false

- id: start-french
  title: Start French lessons
  description: Longer permits ask for a certified level, and daily life gets easier with each one.
  appliesTo: Anyone not yet at ease in French.
  movers: [relocating, family, startingOver]
  phase: settlingIn
  guide: french-classes
  due:
    anchor: arrival
    amount: 2
    unit: months
    rule: Starting within 2 months gives you time before a renewal.
    legal: false

- id: exchange-licence
  title: Request the exchange of your driving licence
  description: The legal limit is one year, usually counted from visa validation or your first card. Not all countries' licences can be exchanged.
  appliesTo: Drivers with a licence from outside the EU or EEA, except students and holders of a British licence issued before 2021.
  movers: [relocating, working, family]
  phase: settlingIn
  guide: driving
  due:
    anchor: arrival
    amount: 4
    unit: months
    rule: Sending it by month 4 leaves room for problems.
    legal: false

- id: file-tax-return
  title: File your first tax return
  description: Do it in the spring after the year you arrive, even with no income, and list your accounts abroad.
  appliesTo: People whose home or main job is now in France.
  movers: [relocating, studying, working, family, startingOver]
  phase: settlingIn
  guide: income-tax

- id: plan-renewal
  title: Mark your renewal window
  description: Most online requests must be made between 4 and 2 months before your permit expires. Work out those dates from your own document.
  appliesTo: People who want to stay beyond their present visa or residence card.
  movers: [relocating, studying, working, family]
  phase: settlingIn
  guide: renew-permit
  due:
    anchor: arrival
    amount: 6
    unit: weeks
    rule: Put the dates in your calendar during your first 6 weeks.
    legal: false
