- id: choose-long-term-route
  title: Choose a visa that can lead to settlement
  description: Compare the routes open to you and their full cost, including extensions. Wait for approval before you give up a home or job.
  appliesTo: Everyone except British and Irish citizens and people who already hold UK status.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  due:
    anchor: arrival
    amount: -6
    unit: months
    rule: Try to begin about 6 months before you move.
    legal: false

- id: gather-records
  title: Gather and translate your records
  description: Certificates, medical notes and a landlord's reference are much easier to get while you are still at home.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  documents: [Birth and marriage certificates, Vaccination records, Bank statements, Landlord's reference]
  due:
    anchor: arrival
    amount: -2
    unit: months
    rule: Allow about 2 months for copies and translations.
    legal: false

- id: plan-shipping
  title: Plan what to ship and where to stay first
  description: Look into customs relief for your belongings and the rules for pets. Book a few weeks of temporary housing so that you can view homes in person.
  movers: [relocating]
  phase: beforeYouGo
  guide: entry-and-customs

- id: get-cas
  title: Accept your offer and get your CAS
  description: Your university issues this reference once you meet its conditions. Check that the Student visa is open to your nationality before paying a deposit.
  appliesTo: Students who need a Student visa.
  movers: [studying]
  phase: beforeYouGo
  guide: start-studying
  documents: [Passport, Offer letter, Certificates and transcripts]
  due:
    anchor: studyStart
    amount: -4
    unit: months
    rule: Aim to meet your offer's conditions about 4 months before the course.
    legal: false

- id: apply-student-visa
  title: Apply for your Student visa
  description: Follow the money evidence rules exactly, and pay the health surcharge with the application.
  appliesTo: Students who do not already have a status that allows study.
  movers: [studying]
  phase: beforeYouGo
  waitsFor: [get-cas]
  guide: start-studying
  documents: [CAS number, Passport, Bank statements, Tuberculosis certificate if required]
  due:
    anchor: studyStart
    amount: -3
    unit: months
    rule: Applying about 3 months before the course leaves room for delays.
    legal: false

- id: book-student-room
  title: Book a student room
  description: Ask your university about halls first. For a private room, pay nothing until you or someone you trust has seen it.
  movers: [studying]
  phase: beforeYouGo
  guide: renting

- id: check-sponsor
  title: Check your employer and certificate of sponsorship
  description: Find the employer on the register of licensed sponsors and compare the certificate with your contract. Never pay for the certificate.
  appliesTo: Workers on a sponsored route.
  movers: [working]
  phase: beforeYouGo
  guide: start-working

- id: apply-work-visa
  title: Apply for your work visa
  description: Apply soon after you receive the certificate, because it expires. Book travel only once you have the decision.
  appliesTo: Workers who do not already have the right to work in the UK.
  movers: [working]
  phase: beforeYouGo
  waitsFor: [check-sponsor]
  guide: start-working
  documents: [Certificate of sponsorship number, Passport, Proof of English]
  due:
    anchor: workStart
    amount: -2
    unit: months
    rule: Try to apply at least 2 months before the job starts.
    legal: false

- id: check-professional-registration
  title: See whether your profession needs registration
  description: Health, law, teaching and some trades have a regulator whose approval can take months.
  appliesTo: People in regulated professions.
  movers: [working]
  phase: beforeYouGo
  guide: qualifications

- id: get-eta-or-visa
  title: Get an ETA or visitor visa
  description: Use the GOV.UK checker to see which one your passport needs. You must hold it before you board.
  appliesTo: Visitors who are not British or Irish and hold no UK status.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  documents: [The passport you will travel on]
  due:
    anchor: arrival
    amount: -6
    unit: weeks
    rule: Check about 6 weeks ahead, since a visa takes much longer than an ETA.
    legal: false

- id: buy-travel-insurance
  title: Buy travel health insurance
  description: Visitors can be billed for a hospital stay. Pack your EHIC as well if you have one.
  movers: [travelling]
  phase: beforeYouGo
  guide: nhs-costs
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: Best arranged when you book, or about 2 weeks before the trip.
    legal: false

- id: pack-for-border
  title: Pack for the border
  description: Keep evidence of your plans in your hand luggage, and check the rules on food, medicines and cash.
  movers: [travelling]
  phase: beforeYouGo
  guide: entry-and-customs
  documents: [Return ticket, Hotel booking or host's address, Prescriptions]

- id: find-family-route
  title: Find the route that fits your family
  description: The status of the relative in the UK decides between a family visa, a dependant's visa and a family permit.
  movers: [family]
  phase: beforeYouGo
  guide: start-family

- id: collect-family-evidence
  title: Collect your evidence together
  description: The sponsor gathers proof of income and housing. The person joining gathers certificates and any test results.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [find-family-route]
  guide: family-visas
  documents: [Marriage or birth certificates, Sponsor's payslips and bank statements, Tenancy agreement, English test result]

- id: apply-family-visa
  title: Apply before the family travels
  description: Each joining relative needs their own permission. Coming as a visitor and switching later is normally not allowed.
  appliesTo: Joining relatives who are not British or Irish and hold no UK status.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [collect-family-evidence]
  guide: family-visas
  due:
    anchor: arrival
    amount: -6
    unit: months
    rule: Decisions can take months, so aim to apply about 6 months ahead.
    legal: false

- id: find-safe-place
  title: Make sure you have a safe place to sleep
  description: If you have nowhere to stay or home is not safe, ask for help today. Who can house you depends on your status.
  movers: [startingOver]
  phase: firstDays
  guide: homelessness

- id: get-status-advice
  title: Get free advice on where you stand
  description: Ask a regulated adviser what your status allows and whether any deadline is running. If your visa depends on a partner or job you have left, say so first.
  movers: [startingOver]
  phase: firstDays
  guide: legal-help
  documents: [Passport if you have it, Home Office letters]

- id: secure-accounts
  title: Keep your papers and accounts in your own hands
  description: Store photos of your documents in an email account that only you can open, and use that address for official business.
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over

- id: claim-asylum
  title: If you fear returning home, claim asylum
  description: Claim on arrival or as soon as the danger arises, and look for a legal aid lawyer. Migrant Help answers on 0808 8010 503.
  appliesTo: Only people who need protection from persecution or serious harm.
  movers: [startingOver]
  phase: firstDays
  guide: asylum

- id: plan-safety
  title: If someone at home harms you, make a safety plan
  description: A confidential helpline can find a refuge and an immigration adviser. Call from a phone the other person cannot check.
  appliesTo: Only people facing abuse from a partner or relative.
  movers: [startingOver]
  phase: firstDays
  guide: domestic-abuse

- id: check-evisa
  title: Open your eVisa and check it
  description: Make sure the dates, conditions and passport number are right. The airline relies on this record.
  appliesTo: Everyone granted a UK visa.
  movers: [relocating, studying, working, family]
  phase: beforeYouGo
  waitsFor: [choose-long-term-route, apply-student-visa, apply-work-visa, apply-family-visa]
  guide: evisa
  documents: [Passport, Application number (GWF or UAN)]
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: Check about 2 weeks before travelling, so that errors can be fixed.
    legal: false

- id: get-sim
  title: Get a UK SIM or eSIM
  description: Pay as you go needs no credit check. Keep your old number working while sign-in codes still go to it.
  movers: [relocating, studying, working, travelling, family, startingOver]
  phase: firstDays
  guide: phone-and-internet
  due:
    anchor: arrival
    amount: 2
    unit: days
    rule: Useful within your first 2 days.
    legal: false

- id: set-up-travel
  title: Work out how to pay for buses and trains
  description: Choose one contactless card for city travel, and see whether a Railcard would save you money.
  movers: [travelling, studying]
  phase: firstDays
  guide: public-transport

- id: learn-urgent-numbers
  title: Know who to call if you fall ill
  description: Use 999 for emergencies, 111 for urgent advice outside Northern Ireland, and a pharmacy for small problems.
  movers: [travelling]
  phase: firstDays
  guide: urgent-care

- id: check-visitor-driving
  title: Check the rules before hiring a car
  description: Confirm that your licence is accepted, and look up city charges along your route.
  appliesTo: Visitors who plan to drive.
  movers: [travelling]
  phase: firstDays
  guide: driving

- id: confirm-departure
  title: Confirm your journey out
  description: Make sure your ticket falls within the stay you were given. Keep the boarding passes as a record of the visit.
  movers: [travelling]
  phase: firstMonth
  guide: start-travelling

- id: enrol-on-course
  title: Enrol at your university
  description: Missing the last enrolment date on your CAS can end your sponsorship. Collect letters for the bank and Council Tax while you are there.
  movers: [studying]
  phase: firstDays
  guide: start-studying
  documents: [Passport, Share code, Boarding pass]
  due:
    anchor: studyStart
    amount: -1
    unit: days
    rule: Aim to enrol before classes begin. Your university sets the final date.
    legal: false

- id: prove-right-to-work
  title: Give your employer a share code
  description: The employer has to check your right to work before your first shift. British and Irish citizens show a passport instead.
  movers: [working]
  phase: firstDays
  waitsFor: [check-evisa]
  guide: right-to-work
  due:
    anchor: workStart
    amount: -1
    unit: weeks
    rule: Send it about a week before you start.
    legal: false

- id: register-gp
  title: Register with a GP
  description: It is free, and opens the way to specialist care. Fill in a form for each family member.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: register-with-gp
  due:
    anchor: arrival
    amount: 2
    unit: weeks
    rule: A good target is your first 2 weeks.
    legal: false

- id: rent-home
  title: View and rent a home
  description: See it before you pay. On moving day, photograph the meters and any damage.
  movers: [relocating, working]
  phase: firstMonth
  guide: renting
  documents: [Passport, Right to rent share code in England, Proof of income]

- id: open-bank-account
  title: Open a bank account in your own name
  description: If a normal current account is refused, ask a large bank for a basic account.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: bank-account
  documents: [Photo identification, Proof of status, Proof of address]
  due:
    anchor: arrival
    amount: 3
    unit: weeks
    rule: Try to have it within 3 weeks, ahead of your first pay or rent.
    legal: false

- id: get-national-insurance-number
  title: Find or apply for your National Insurance number
  description: It may already be in your eVisa. If not, apply free on GOV.UK.
  appliesTo: People who have the right to work and plan to use it.
  movers: [relocating, working, studying, family, startingOver]
  phase: firstMonth
  guide: national-insurance-number
  due:
    anchor: arrival
    amount: 4
    unit: weeks
    rule: Worth doing in your first 4 weeks. You may work while you wait.
    legal: false

- id: apply-school-place
  title: Apply for school places
  description: Ask the council for in-year admission as soon as you know where you will live.
  appliesTo: Families with school-age children.
  movers: [relocating, family, startingOver]
  phase: firstMonth
  guide: school-places
  documents: [Child's passport or birth certificate, Proof of address]
  due:
    anchor: moveIn
    amount: 1
    unit: weeks
    rule: Try to apply in the week you move in.
    legal: false

- id: set-up-bills
  title: Sort out Council Tax and bills
  description: Tell the council and suppliers who has moved in. Students should send their exemption certificate, and couples should use both names.
  appliesTo: People whose rent does not include these bills.
  movers: [relocating, studying, working, family]
  phase: firstMonth
  waitsFor: [rent-home]
  guide: council-tax-and-bills
  due:
    anchor: moveIn
    amount: 2
    unit: weeks
    rule: Doing this within 2 weeks avoids a large first bill.
    legal: false

- id: check-deposit
  title: Check that your deposit is protected
  description: In England the landlord has 30 days from receiving it to use an approved scheme. Confirm this with the scheme itself.
  appliesTo: Private tenants who paid a deposit.
  movers: [relocating, studying, working]
  phase: settlingIn
  guide: tenancy-deposits
  due:
    anchor: moveIn
    amount: 1
    unit: months
    rule: Check about a month after moving in.
    legal: false

- id: check-payslip
  title: Read your first payslip
  description: Compare the hours and pay with your contract, and look for an emergency tax code.
  movers: [working]
  phase: settlingIn
  guide: income-tax
  due:
    anchor: workStart
    amount: 5
    unit: weeks
    rule: Look as soon as you are first paid, usually within 5 weeks.
    legal: false

- id: join-english-class
  title: Join an English class or conversation group
  description: Ask a college for an ESOL assessment. Libraries often run free groups while you wait for a place.
  appliesTo: Anyone who wants to improve their English.
  movers: [family, startingOver]
  phase: settlingIn
  guide: english-classes

- id: get-uk-licence
  title: Exchange your licence or book driving tests
  description: In England, Scotland and Wales, most non-EU licences stop being valid 12 months after you become resident. Test queues are long. Northern Ireland has its own system.
  appliesTo: Drivers with a foreign licence.
  movers: [relocating, working, family]
  phase: settlingIn
  guide: driving
  due:
    anchor: arrival
    amount: 6
    unit: months
    rule: Start by your sixth month to leave time for tests.
    legal: false

- id: track-visa-dates
  title: Note your visa end date and log trips abroad
  description: Any extension must be submitted before your permission ends. Later applications will ask for your travel dates.
  appliesTo: People with time-limited permission.
  movers: [relocating, studying, working, family, startingOver]
  phase: settlingIn
  guide: extending-your-visa
