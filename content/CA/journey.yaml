- id: check-permanent-residence-papers
  title: Check your permanent residence papers
  description: Read the names and expiry date on your Confirmation of Permanent Residence, and plan to arrive before it expires. Report any marriage or birth first.
  appliesTo: If you have been approved for permanent residence.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  documents: [Passport, Confirmation of Permanent Residence]

- id: start-qualification-recognition
  title: Ask whether your job needs a Canadian licence
  description: Contact the regulator in your new province while you can still collect records from schools and employers.
  appliesTo: If you plan to work in a profession or trade.
  movers: [relocating]
  phase: beforeYouGo
  guide: foreign-qualifications
  documents: [Diplomas, Transcripts, Employer letters]
  due:
    anchor: arrival
    amount: -3
    unit: months
    rule: Try to start about 3 months before you move.
    legal: false

- id: list-belongings
  title: List your belongings for customs
  description: Make one list of what you carry and one of what will follow, with values. Pack your family, school and driving records in your hand luggage.
  movers: [relocating]
  phase: beforeYouGo
  guide: entry-and-customs
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: It helps to finish the lists 2 weeks before you travel.
    legal: false

- id: confirm-school
  title: Confirm your school and program
  description: Check that the school may take international students and whether the program can lead to a work permit. Confirm your letter with the school itself.
  movers: [studying]
  phase: beforeYouGo
  guide: college-and-university
  documents: [Letter of acceptance]

- id: apply-for-study-permit
  title: Apply for your study permit
  description: Check the current processing time for your country, and wait for approval before you book a flight.
  appliesTo: Most students who are not Canadian citizens or permanent residents.
  movers: [studying]
  phase: beforeYouGo
  waitsFor: [confirm-school]
  guide: start-studying
  documents: [Passport, Letter of acceptance, Attestation letter or CAQ if required, Proof of funds]
  due:
    anchor: studyStart
    amount: -5
    unit: months
    rule: Aim to apply about 5 months before classes start.
    legal: false

- id: arrange-student-insurance
  title: Ask your school about health insurance
  description: Student coverage differs by province. Find out which plan you join, and insure any days before it starts.
  movers: [studying]
  phase: beforeYouGo
  guide: health-card
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: Best arranged 2 weeks before you travel.
    legal: false

- id: check-job-offer
  title: Check your job offer and agreement
  description: Confirm the employer yourself and get the wage, hours and duties in writing. Never pay for a job offer.
  appliesTo: If you are coming for a particular job.
  movers: [working]
  phase: beforeYouGo
  guide: start-working
  documents: [Job offer, Employment agreement]

- id: get-work-permit-approval
  title: Get your work permit approved
  description: Check whether you need a permit and whether it will name one employer. Wait for the approval letter before you resign or fly.
  appliesTo: Most workers who are not Canadian citizens or permanent residents.
  movers: [working]
  phase: beforeYouGo
  guide: right-to-work
  documents: [Passport, Job offer if required]

- id: ask-employer-about-insurance
  title: Ask your employer about health insurance
  description: Public coverage may start late or not include your permit. Find out who insures you from the day you land.
  movers: [working]
  phase: beforeYouGo
  guide: health-card
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: Try to have the answer 2 weeks before you travel.
    legal: false

- id: check-visa-or-eta
  title: Get a visitor visa or eTA if you need one
  description: Use the questionnaire on canada.ca before you pay for flights. A visa can take months.
  movers: [travelling]
  phase: beforeYouGo
  guide: entry-and-customs
  documents: [Passport]

- id: buy-travel-insurance
  title: Buy travel medical insurance
  description: Public health care does not cover visitors. Check that the policy includes your existing conditions and planned sports.
  movers: [travelling]
  phase: beforeYouGo
  guide: care-without-insurance
  due:
    anchor: arrival
    amount: -1
    unit: weeks
    rule: Best bought at least a week before the trip.
    legal: false

- id: prepare-visit-papers
  title: Prepare your papers for the border
  description: Be ready to show why you are visiting and that you will leave. Check what you must declare.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  documents: [Passport, Return ticket, First address, Proof of funds]
  due:
    anchor: arrival
    amount: -3
    unit: days
    rule: It helps to have them ready 3 days before you travel.
    legal: false

- id: choose-family-route
  title: Choose the right family route
  description: Sponsorship, a super visa and a partner's permit give different rights. Read the conditions together before either of you signs.
  movers: [family]
  phase: beforeYouGo
  guide: family-sponsorship

- id: collect-family-records
  title: Collect proof of your relationship
  description: Get originals and translations. List every partner and child in the application, including those who are not coming.
  movers: [family]
  phase: beforeYouGo
  guide: family-sponsorship
  documents: [Marriage or birth certificates, Proof of living together, Custody papers if any]

- id: prepare-family-arrival
  title: Prepare for the arrival together
  description: Share copies of the application, plan proof of address for the person who is coming, and insure any wait for health coverage.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [choose-family-route]
  guide: start-family
  due:
    anchor: arrival
    amount: -4
    unit: weeks
    rule: A good time is about 4 weeks before the journey.
    legal: false

- id: book-first-stay
  title: Book your first place to stay
  description: Use a hotel, a student residence or an established booking site. Do not send a deposit for a home that nobody has seen for you.
  movers: [relocating, studying, working, travelling]
  phase: beforeYouGo
  guide: finding-a-home
  due:
    anchor: arrival
    amount: -4
    unit: weeks
    rule: Booking about 4 weeks ahead gives you more choice.
    legal: false

- id: find-safe-base
  title: Find a safe place and local support
  description: If you need a bed, food or someone to talk to, call 211. If you are in danger, call 911.
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over

- id: get-status-advice
  title: Get free advice on your status
  description: Ask a legal clinic what your choices are. If you fear returning to your country, call legal aid today, because asylum has strict time limits.
  movers: [startingOver]
  phase: firstDays
  guide: legal-help
  documents: [Any immigration papers and letters]

- id: secure-documents
  title: Keep your papers and accounts in your own hands
  description: Store copies in an email account that only you can open, and choose a safe address for letters.
  movers: [startingOver]
  phase: firstDays
  guide: proving-status

- id: check-entry-document
  title: Check what the border officer gives you
  description: Before you leave the desk, check your name, any conditions and the date your stay ends. Ask if anything is unclear.
  movers: [studying, working, travelling]
  phase: firstDays
  guide: entry-and-customs
  documents: [Passport, Approval letter if you have one]

- id: get-phone
  title: Get your phone working
  description: A prepaid SIM or eSIM needs no credit history. Save 911 for emergencies and, in most provinces, 811 for health advice.
  movers: [relocating, studying, working, travelling, family, startingOver]
  phase: firstDays
  guide: phone-and-internet

- id: learn-transit
  title: Find out how to pay for local transit
  description: Each city has its own card and fares. Ask about day passes or student prices.
  movers: [studying, travelling]
  phase: firstDays
  guide: public-transport

- id: apply-for-sin
  title: Apply for a Social Insurance Number
  description: It is free from Service Canada. You need it for work, tax and benefits.
  appliesTo: If you are a permanent resident or your permit allows work.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstDays
  guide: social-insurance-number
  documents: [Passport, Permit or permanent residence document]
  due:
    anchor: arrival
    amount: 1
    unit: weeks
    rule: Try to apply in your first week, or as soon as you are allowed to work.
    legal: false

- id: open-bank-account
  title: Open a bank account in your own name
  description: You do not need a job or a first deposit. Ask for a newcomer, student or no-cost account.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstDays
  guide: bank-account
  documents: [Passport or other ID, Status document, Proof of address]
  due:
    anchor: arrival
    amount: 2
    unit: weeks
    rule: Aim for your first 2 weeks.
    legal: false

- id: send-pr-card-address
  title: Give IRCC your address for your PR card
  description: The first card is free and automatic only if IRCC has your Canadian address and photo within 180 days of the day you became a permanent resident.
  appliesTo: If you are a new permanent resident.
  movers: [relocating, family]
  phase: firstMonth
  guide: proving-status
  documents: [Confirmation of Permanent Residence]

- id: visit-student-office
  title: Visit the international student office
  description: Ask how many courses you must take and whether you may work. Never start a job before your program begins.
  movers: [studying]
  phase: firstMonth
  guide: right-to-work
  documents: [Study permit]
  due:
    anchor: studyStart
    amount: 1
    unit: weeks
    rule: Best done in your first week of classes.
    legal: false

- id: give-sin-to-employer
  title: Give your SIN to your employer
  description: Your employer must record your Social Insurance Number. From your first shift, keep your own list of hours.
  appliesTo: If you start a job.
  movers: [working]
  phase: firstMonth
  waitsFor: [apply-for-sin]
  guide: social-insurance-number
  documents: [SIN confirmation, Work permit]
  due:
    anchor: workStart
    amount: 3
    unit: days
    rule: Within 3 days of starting work. If you have no SIN yet, apply at once and give it within 3 days of receiving it.
    legal: true
    source:
      title: When an employer must get your SIN
      url: https://www.canada.ca/en/revenue-agency/services/tax/businesses/topics/payroll/set-up-new-employee/social-insurance-number.html
      publisher: Canada Revenue Agency

- id: rent-home
  title: Find a longer-term home
  description: View it, read the lease and check your province's deposit limit before you pay. Photograph every room when you move in.
  appliesTo: If you need a home of your own.
  movers: [relocating, studying, working, startingOver]
  phase: firstMonth
  guide: finding-a-home
  documents: [ID, Proof of income or savings, References]

- id: apply-for-health-card
  title: Apply for your health card
  description: Register each family member with the province and ask when coverage starts. If you are a refugee claimant, you use the federal program instead.
  appliesTo: If your province's plan accepts your status.
  movers: [relocating, working, family, startingOver]
  phase: firstMonth
  guide: health-card
  documents: [Status document, Proof of address, Passport or other ID]
  due:
    anchor: arrival
    amount: 3
    unit: weeks
    rule: Apply as soon as you have proof of address, ideally in your first 3 weeks.
    legal: false

- id: enrol-children
  title: Register children for school or child care
  description: Contact the local school board at any time of year, and join several child care waiting lists.
  appliesTo: If you have children with you.
  movers: [relocating, family, startingOver]
  phase: firstMonth
  guide: school-and-childcare
  documents: [Proof of age, Proof of address, Vaccination records]
  due:
    anchor: arrival
    amount: 3
    unit: weeks
    rule: Try to register within 3 weeks of arriving.
    legal: false

- id: visit-settlement-agency
  title: Visit a settlement agency
  description: Ask about language classes, help finding work and benefits that are open to people with your status.
  movers: [relocating, family, startingOver]
  phase: firstMonth
  guide: language-classes
  documents: [Status document]
  due:
    anchor: arrival
    amount: 4
    unit: weeks
    rule: Try to go in your first month, because classes can have waiting lists.
    legal: false

- id: change-driving-licence
  title: Apply for a provincial driver's licence
  description: A new resident's foreign licence lasts 60 days in Ontario, 90 days in British Columbia and Alberta, and 6 months in Quebec. Check other provinces.
  appliesTo: If you plan to drive.
  movers: [relocating, working, family]
  phase: firstMonth
  guide: driving
  documents: [Foreign licence, Driving record, Status document]
  due:
    anchor: arrival
    amount: 3
    unit: weeks
    rule: Start within about 3 weeks, to leave time for tests before your province's limit.
    legal: false

- id: file-tax-return
  title: File your first tax return
  description: Most returns are due on 30 April for the year before. File even with no income, because benefits depend on it.
  appliesTo: If you are resident in Canada for tax.
  movers: [relocating, studying, working, family, startingOver]
  phase: settlingIn
  guide: income-tax
  documents: [Social Insurance Number, T4 slips, Date of arrival]

- id: plan-before-status-ends
  title: Leave or extend before your status ends
  description: Put the end date in your calendar. If you want to stay longer, apply online well before that day.
  movers: [studying, working, travelling]
  phase: settlingIn
  guide: extending-status
  documents: [Passport, Permit or visitor record if you have one]

- id: record-days-in-canada
  title: Keep a record of your trips abroad
  description: Keeping permanent residence takes 730 days in Canada in every 5 years. You will need the same dates for citizenship.
  appliesTo: If you are a permanent resident.
  movers: [relocating, family]
  phase: settlingIn
  guide: permanent-residence-and-citizenship
