- id: get-visitor-visa
  title: Apply for an ETA, eVisitor or Visitor visa
  description: Your passport decides which one you can use. Wait for the grant before you lock in flights.
  appliesTo: All visitors except most New Zealand citizens.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  documents:
    - Passport
  due:
    anchor: arrival
    amount: -8
    unit: weeks
    rule: Applying about 8 weeks ahead leaves room for extra checks.
    legal: false

- id: insure-trip
  title: Insure your trip, including ambulance costs
  description: Even where your country has a health agreement with Australia, it will not pay for an ambulance or a flight home.
  movers: [travelling]
  phase: beforeYouGo
  guide: medicare-and-insurance
  due:
    anchor: arrival
    amount: -3
    unit: weeks
    rule: It is wise to have a policy about 3 weeks before departure.
    legal: false

- id: pack-for-biosecurity
  title: Pack with the biosecurity rules in mind
  description: Clean your shoes, look up your medicines, and put any food or wooden items together so that they are easy to declare.
  movers: [travelling]
  phase: beforeYouGo
  guide: border-and-biosecurity
  due:
    anchor: arrival
    amount: -3
    unit: days
    rule: Go through your bags a few days before the flight.
    legal: false

- id: read-grant-letter
  title: Find the first entry date in your grant letter
  description: If the letter sets one, each person on the visa must land in Australia by that day.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  documents:
    - Visa grant letter

- id: budget-first-months
  title: Budget for your first months
  description: New residents generally wait 4 years for the main Centrelink payments. Allow for temporary housing, a bond and time without a wage.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  due:
    anchor: arrival
    amount: -3
    unit: months
    rule: A good time to do this is about 3 months before the move.
    legal: false

- id: gather-references
  title: Gather references and check your profession's rules
  description: Find out whether your job needs Australian registration, and collect the letters while you can still ask in person.
  movers: [relocating]
  phase: beforeYouGo
  guide: overseas-qualifications
  documents:
    - Degree and transcript
    - Employer letters
    - Landlord's reference
    - Immunisation records

- id: get-coe
  title: Accept your offer and get your CoE
  description: Make sure that the course is on the CRICOS register, and pay the deposit to the provider itself.
  appliesTo: Students who need a Student visa.
  movers: [studying]
  phase: beforeYouGo
  guide: start-studying
  documents:
    - Letter of offer
    - Passport
  due:
    anchor: studyStart
    amount: -4
    unit: months
    rule: Around 4 months before the course is a comfortable time.
    legal: false

- id: buy-oshc
  title: Buy Overseas Student Health Cover
  description: The policy has to begin on the day you land, not on the first day of class, and last for your whole stay.
  appliesTo: Student visa applicants. Some from Belgium, Norway and Sweden are exempt.
  movers: [studying]
  phase: beforeYouGo
  guide: medicare-and-insurance

- id: lodge-student-visa
  title: Lodge your Student visa application
  description: Since October 2026 most people must apply from outside Australia, and family can be included only in limited cases.
  appliesTo: Students who do not already have a visa that allows their course.
  movers: [studying]
  phase: beforeYouGo
  waitsFor: [get-coe, buy-oshc]
  guide: start-studying
  documents:
    - Confirmation of Enrolment
    - Health cover details
    - Evidence of funds
    - English test result
  due:
    anchor: studyStart
    amount: -3
    unit: months
    rule: Try to lodge 3 months or more before classes begin.
    legal: false

- id: confirm-work-visa
  title: Get your work visa and read its conditions
  description: A sponsored visa ties you to an employer and occupation. A working holiday visa usually allows 6 months with each employer.
  appliesTo: Workers who need a visa in advance. Most New Zealand citizens get one on arrival.
  movers: [working]
  phase: beforeYouGo
  guide: start-working
  documents:
    - Passport
    - Visa grant letter

- id: check-offered-pay
  title: Compare your pay offer with the legal minimum
  description: Use the Fair Work pay calculator, and ask whether super is on top. Refuse any request to pay for sponsorship.
  movers: [working]
  phase: beforeYouGo
  guide: rights-at-work
  documents:
    - Employment contract

- id: arrange-worker-cover
  title: Arrange health insurance for your work visa
  description: Most temporary workers cannot use Medicare, and many visas make private cover a condition.
  movers: [working]
  phase: beforeYouGo
  guide: medicare-and-insurance
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: Have it in place about 2 weeks ahead, or sooner if the visa application asks for it.
    legal: false

- id: choose-family-visa
  title: Choose the family visa together
  description: Check who can sponsor, what it costs, and whether to apply inside or outside Australia.
  movers: [family]
  phase: beforeYouGo
  guide: family-visas
  documents:
    - Sponsor's passport or proof of residence

- id: build-relationship-file
  title: Build a file that shows your relationship
  description: Couples need evidence of money, household, social life and commitment. Children and parents need birth records.
  movers: [family]
  phase: beforeYouGo
  guide: family-visas
  documents:
    - Birth or marriage certificates
    - Shared bills and statements
    - Statements from people who know you

- id: complete-family-checks
  title: Complete the sponsor form and the checks
  description: Order police certificates early, and book the health examination when Home Affairs asks. Both of you should be able to see the application.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [choose-family-visa]
  guide: family-visas

- id: find-support
  title: Find food, a bed and someone to talk to
  description: Ask Izzy lists free help near you, and 131 450 connects an interpreter. If home is unsafe, ring 1800 737 732.
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over

- id: ask-about-visa
  title: Ask a free lawyer where your visa stands
  description: If your situation has changed or you have a letter from Home Affairs, get advice now. Review deadlines can be just days and cannot be extended.
  movers: [startingOver]
  phase: firstDays
  guide: legal-help
  documents:
    - Passport or ImmiCard
    - Letters from Home Affairs

- id: secure-accounts
  title: Make your email and accounts your own
  description: Set private passwords for email, banking and myGov, so that official messages and money reach only you.
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over

- id: ask-crisis-payment
  title: If you came on a humanitarian visa, ask for Crisis Payment
  description: Ring Centrelink on 131 202, or check that your caseworker has done so. You then have 14 days to finish the claim.
  appliesTo: Only people arriving for the first time on a refugee or humanitarian visa (subclasses 200 to 204).
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over
  due:
    anchor: arrival
    amount: 7
    unit: days
    rule: Contact Centrelink within 7 days of first arriving in Australia.
    legal: true
    source:
      title: Who can get Crisis Payment for humanitarian entrants
      url: https://www.servicesaustralia.gov.au/who-can-get-crisis-payment-for-humanitarian-entrants?context=52756
      publisher: Services Australia

- id: get-mobile-number
  title: Get an Australian mobile number
  description: Activate a prepaid SIM with your passport, after checking that your handset is not blocked here.
  movers: [relocating, studying, working, travelling, family, startingOver]
  phase: firstDays
  guide: phone-and-internet
  documents:
    - Passport or ImmiCard

- id: check-vevo
  title: Look up your visa in VEVO
  description: Save a copy, read each condition, and put any end date in your calendar.
  movers: [relocating, studying, working, travelling, family]
  phase: firstDays
  guide: visa-details
  documents:
    - Visa grant number
    - Passport
  due:
    anchor: arrival
    amount: 3
    unit: days
    rule: This is worth doing in your first 3 days.
    legal: false

- id: get-travel-card
  title: Sort out how to pay for public transport
  description: Each state has its own card, and some accept a bank card. Do not use a concession fare without the right proof.
  movers: [travelling, studying]
  phase: firstDays
  guide: public-transport

- id: learn-outdoor-safety
  title: Learn the beach, sun and bushfire basics
  description: Swim between the flags, install the state's emergency app, and remember that the emergency number is 000.
  movers: [travelling]
  phase: firstDays
  guide: start-travelling

- id: check-road-rules
  title: Read the road rules before you hire a car
  description: Traffic keeps left and cameras are common. A licence in another language needs a translation or an international permit.
  appliesTo: If you plan to drive.
  movers: [travelling]
  phase: firstDays
  guide: driving

- id: give-provider-address
  title: Give your education provider your address
  description: This is a visa condition, and temporary accommodation counts. Repeat it within 7 days whenever you move.
  appliesTo: Student visa (subclass 500) holders whose visa was granted outside Australia. The rule on moving applies to all holders.
  movers: [studying]
  phase: firstDays
  guide: start-studying
  due:
    anchor: arrival
    amount: 7
    unit: days
    rule: Within 7 days of arriving in Australia.
    legal: true
    source:
      title: Student visa (subclass 500)
      url: https://immi.homeaffairs.gov.au/visas/getting-a-visa/visa-listing/student-500
      publisher: Department of Home Affairs

- id: open-bank-account
  title: Open a transaction account
  description: You need a BSB and account number for wages, rent and government payments.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstDays
  waitsFor: [get-mobile-number]
  guide: bank-account
  documents:
    - Passport or ImmiCard
    - Australian address
    - Overseas tax number
  due:
    anchor: arrival
    amount: 1
    unit: weeks
    rule: The first week is easiest, as banks may ask for more ID later.
    legal: false

- id: apply-for-tfn
  title: Apply for a tax file number
  description: The application is free and works only once you are in Australia. Create your myGov account at the same time.
  appliesTo: If your visa is permanent or allows work or study.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstDays
  guide: tax-file-number
  documents:
    - Passport
    - Postal address
  due:
    anchor: arrival
    amount: 1
    unit: weeks
    rule: Apply in week one if you can, because the number may take 28 days.
    legal: false

- id: seek-protection-advice
  title: If you cannot safely go home, ask about protection
  description: See a refugee legal service before your current visa ends, since that affects your rights while you wait.
  appliesTo: Only people who fear harm in their country and have no permanent visa.
  movers: [startingOver]
  phase: firstMonth
  guide: protection-visa

- id: enrol-in-medicare
  title: Enrol in Medicare
  description: Apply through myGov for the whole family, then check whether you need ambulance cover in your state.
  appliesTo: Permanent residents, resident New Zealanders and many applicants for a permanent visa.
  movers: [relocating, family, startingOver]
  phase: firstMonth
  guide: medicare-and-insurance
  documents:
    - Passport or ImmiCard
    - Visa grant or application letter
  due:
    anchor: arrival
    amount: 2
    unit: weeks
    rule: Try to enrol within a fortnight of landing.
    legal: false

- id: give-employer-tfn
  title: Give your employer your TFN and super details
  description: Once you declare that you have applied for a TFN, you have 28 days to supply it before top-rate tax is withheld.
  movers: [working]
  phase: firstMonth
  waitsFor: [apply-for-tfn]
  guide: tax-file-number
  due:
    anchor: workStart
    amount: 3
    unit: weeks
    rule: Aim for your third week, as the 28 days run from your declaration, which may be before your first shift.
    legal: false

- id: track-work-hours
  title: Keep count of your work hours
  description: Wait until your course has started, then stay within 48 hours in every fortnight of term across all jobs.
  appliesTo: If you take a job. Research master's and doctoral students have no cap.
  movers: [studying]
  phase: firstMonth
  guide: visa-work-limits

- id: rent-home
  title: Inspect and apply for a home
  description: Have your documents ready before the inspection, and see that the bond is lodged with the state authority.
  appliesTo: If you need your own place.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: renting
  documents:
    - 100 points of ID
    - Evidence of income or savings
    - Referees

- id: return-condition-report
  title: Return the condition report with photos
  description: It protects your bond. New South Wales allows 7 days from moving in, and some states allow fewer.
  appliesTo: If you have signed a tenancy agreement.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  waitsFor: [rent-home]
  guide: bond-and-repairs
  due:
    anchor: moveIn
    amount: 2
    unit: days
    rule: Doing it within 2 days is a safe habit. The form shows your state's legal limit.
    legal: false

- id: enrol-in-school
  title: Enrol your children at the local school
  description: Find the school for your catchment. On a temporary visa, ask the state about fees first.
  appliesTo: If your children are of school age.
  movers: [relocating, working, family, startingOver]
  phase: firstMonth
  guide: school
  documents:
    - Passport and visa letter
    - Proof of address
    - Immunisation history

- id: change-licence
  title: Change to a local driver licence
  description: Many states allow only 3 or 6 months on an overseas licence, and tests can be booked out for weeks.
  appliesTo: If you drive. In some states this applies to temporary residents too.
  movers: [relocating, working, family]
  phase: settlingIn
  guide: driving
  documents:
    - Overseas licence and translation
    - Passport
    - Proof of address
  due:
    anchor: arrival
    amount: 6
    unit: weeks
    rule: Start by week 6 so that you finish inside your state's limit.
    legal: false

- id: register-for-english
  title: Register for free English classes
  description: Adults must register for AMEP within 6 months of arrival or of the eligible visa starting, whichever is later.
  appliesTo: If you want more English and hold a permanent or eligible temporary visa.
  movers: [relocating, family, startingOver]
  phase: settlingIn
  guide: english-and-interpreters
  due:
    anchor: arrival
    amount: 3
    unit: months
    rule: Registering by month 3 keeps you well inside the limit.
    legal: false

- id: translate-documents
  title: Use the Free Translating Service
  description: Send in your key certificates within 2 years of your visa being granted.
  appliesTo: If your documents are not in English and your visa is eligible. Bridging visas are not.
  movers: [relocating, family, startingOver]
  phase: settlingIn
  guide: english-and-interpreters

- id: prepare-permanent-stage
  title: Keep evidence for the permanent partner visa
  description: Home Affairs usually assesses the second stage 2 years after you applied. Add to your file every few months.
  appliesTo: Temporary partner visa holders and their sponsors.
  movers: [family]
  phase: settlingIn
  guide: start-family

- id: lodge-tax-return
  title: Lodge your first tax return
  description: The tax year closes on 30 June. A return that you lodge yourself is due by 31 October.
  appliesTo: If you had income in Australia.
  movers: [relocating, studying, working, family, startingOver]
  phase: settlingIn
  waitsFor: [apply-for-tfn]
  guide: tax-and-super

- id: depart-in-time
  title: Fly out before your permitted stay ends
  description: Go by your grant letter and VEVO. To stay longer you need a new visa, and some visitors cannot apply from inside Australia.
  movers: [travelling]
  phase: settlingIn
  waitsFor: [check-vevo]
  guide: next-visa
