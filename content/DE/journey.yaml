- id: choose-residence-route
  title: Find your route to living in Germany
  description: A long stay needs an accepted purpose, such as work or family. Check whether you must get a national visa before you travel.
  appliesTo: Citizens of countries outside the EU, EEA and Switzerland.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  due:
    anchor: arrival
    amount: -6
    unit: months
    rule: It is wise to start about 6 months before you move.
    legal: false

- id: collect-certificates
  title: Collect and translate your certificates
  description: Originals and official stamps are much easier to get while you are still in your home country.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  documents: [Birth and marriage certificates, Diplomas, Vaccination records]

- id: plan-shipping
  title: Plan customs for your belongings and pets
  description: Used household goods from outside the EU are often free of duty, but you must declare them.
  movers: [relocating]
  phase: beforeYouGo
  guide: entry-and-customs

- id: accept-admission
  title: Secure your university place
  description: Accept the offer, note the enrolment date and join the waiting list for a student room.
  movers: [studying]
  phase: beforeYouGo
  guide: university

- id: prove-student-funds
  title: Open a blocked account or prove your funding
  description: The visa needs proof of your living costs, such as a Sperrkonto, a scholarship or a sponsor's formal promise.
  appliesTo: Students from outside the EU, EEA and Switzerland.
  movers: [studying]
  phase: beforeYouGo
  guide: start-studying

- id: student-visa
  title: Apply for your student visa
  description: Follow the German embassy's checklist. Join its waiting list as early as it allows.
  appliesTo: Students whose nationality needs a visa for a long stay.
  movers: [studying]
  phase: beforeYouGo
  waitsFor: [accept-admission, prove-student-funds]
  guide: start-studying
  documents: [Passport, Admission letter, Proof of funds, Proof of health insurance]
  due:
    anchor: arrival
    amount: -3
    unit: months
    rule: Try to apply at least 3 months before you travel. Some embassies need longer.
    legal: false

- id: check-qualification
  title: Check whether your qualification needs recognition
  description: Regulated professions need it before you work, and a skilled worker visa often asks for proof.
  movers: [working]
  phase: beforeYouGo
  guide: recognition-of-qualifications

- id: check-work-contract
  title: Get your job offer in writing and check it
  description: Look at gross pay, hours, holiday and the trial period before you sign.
  movers: [working]
  phase: beforeYouGo
  guide: rights-at-work

- id: work-visa
  title: Apply for your work visa or Blue Card
  description: You may not start the job until a visa or permit allows it, even if you can enter without a visa.
  appliesTo: Citizens of countries outside the EU, EEA and Switzerland.
  movers: [working]
  phase: beforeYouGo
  waitsFor: [check-qualification, check-work-contract]
  guide: start-working
  documents: [Passport, Job offer, Proof of qualification]
  due:
    anchor: workStart
    amount: -4
    unit: months
    rule: Aim to apply about 4 months before your first working day.
    legal: false

- id: check-family-conditions
  title: Check the conditions for family reunion
  description: They depend on the status of the person in Germany. If that person is a recognised refugee, apply within 3 months of final recognition for easier conditions.
  movers: [family]
  phase: beforeYouGo
  guide: family-reunion

- id: collect-family-documents
  title: Gather proof of your family ties
  description: The person abroad collects certificates and any German test result. The person in Germany adds proof of status, income and housing.
  movers: [family]
  phase: beforeYouGo
  guide: start-family
  documents: [Marriage and birth certificates, Custody papers, Sponsor's permit and payslips]

- id: family-visa
  title: Apply for the family reunion visa
  description: The relative who is moving applies at the German embassy or consulate. A visitor's visa is not a way to settle.
  appliesTo: Relatives whose nationality needs a visa for a long stay.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [check-family-conditions]
  guide: family-reunion
  due:
    anchor: arrival
    amount: -6
    unit: months
    rule: Allow at least 6 months before the planned move. In some countries the wait is far longer.
    legal: false

- id: check-visitor-entry
  title: Check whether your visit needs a visa
  description: Look up your nationality, and check whether ETIAS applies on your dates. Recent days in other Schengen countries count towards the limit.
  appliesTo: Visitors from outside the EU, EEA and Switzerland.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  due:
    anchor: arrival
    amount: -3
    unit: months
    rule: Best checked about 3 months before the trip.
    legal: false

- id: travel-insurance
  title: Arrange medical cover for the trip
  description: Pack your European Health Insurance Card, or buy travel insurance for every day of the visit.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: Aim for 2 weeks before you leave, or before your visa appointment if you need a visa.
    legal: false

- id: pack-border-documents
  title: Pack your papers for the border
  description: Keep them in your hand luggage, and check the customs rules for cash, food and medicine.
  movers: [travelling]
  phase: beforeYouGo
  guide: entry-and-customs
  documents: [Passport, Return ticket, Hotel booking or invitation, Insurance certificate]

- id: find-safe-place
  title: Make sure you have a safe place to stay
  description: If you have no bed, ask the town for emergency shelter. If someone threatens you, call 110. Women can also call 116 016 at any hour.
  movers: [startingOver]
  phase: firstDays
  guide: emergency-shelter

- id: get-free-advice
  title: Talk to a free migration adviser
  description: An independent adviser can explain your status and which work, housing and support it allows.
  movers: [startingOver]
  phase: firstDays
  guide: free-legal-help
  documents: [Any identity papers, Official letters with their envelopes]
  due:
    anchor: arrival
    amount: 1
    unit: weeks
    rule: Try to go in your first week, or the same day if a letter gives a deadline.
    legal: false

- id: ask-for-protection
  title: If you need protection, ask without delay
  description: Tell the border police, the police or a reception centre. If you already hold a permit or fled Ukraine, see an adviser first.
  appliesTo: Only people who fear persecution or serious harm in their home country.
  movers: [startingOver]
  phase: firstDays
  guide: asylum

- id: find-home
  title: Move into a home where you can register
  description: Ask for the landlord's signed confirmation, record any damage and put your surname on the letterbox.
  movers: [relocating, studying, working, family]
  phase: firstDays
  guide: finding-a-home

- id: health-insurance
  title: Start your health insurance
  description: Cover is compulsory for residents. Join a fund or a relative's family cover. If you are seeking asylum, the welfare office arranges care instead.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstDays
  guide: health-insurance
  due:
    anchor: arrival
    amount: 1
    unit: days
    rule: Confirm it as soon as you arrive, so that you have no gap in cover.
    legal: false

- id: get-connected
  title: Get your phone working
  description: Use roaming, an eSIM or a prepaid SIM. A German SIM works only after an identity check.
  movers: [relocating, studying, working, travelling, family, startingOver]
  phase: firstDays
  guide: phone-and-internet

- id: get-cash
  title: Get some euros in cash
  description: Small shops may not take your card. At a cash machine, choose to be charged in euros.
  movers: [travelling]
  phase: firstDays
  guide: sending-money

- id: choose-transport-ticket
  title: Choose the right transport ticket
  description: Buy before you board. The Deutschlandticket renews until you cancel and does not cover ICE, IC or EC trains.
  movers: [travelling, working]
  phase: firstDays
  guide: public-transport

- id: save-emergency-numbers
  title: Learn where to get urgent help
  description: Save 112 for an ambulance, 110 for the police and 116 117 for a doctor outside opening hours.
  movers: [travelling]
  phase: firstDays
  guide: pharmacy-and-urgent-care

- id: check-departure-date
  title: Check your departure against your visa or visit limit
  description: Make sure that your return ticket falls within the time you are allowed. Applying for a permit does not extend a Schengen visa.
  appliesTo: Visitors from outside the EU, EEA and Switzerland.
  movers: [travelling]
  phase: firstDays
  guide: start-travelling

- id: register-address
  title: Register your address
  description: Do the Anmeldung at the Bürgeramt and keep the certificate. Your tax ID, most banks and the immigration office depend on it. In a reception centre, ask whether staff register you.
  appliesTo: Everyone who moves into a home, unless you normally live abroad and stay for no more than 3 months.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstDays
  waitsFor: [find-home]
  guide: address-registration
  documents: [Passport, Landlord's confirmation, Marriage and birth certificates for a family]
  due:
    anchor: moveIn
    amount: 2
    unit: weeks
    rule: Within 2 weeks of moving into your home, not of landing.
    legal: true
    source:
      title: Federal Registration Act, section 17
      url: https://www.gesetze-im-internet.de/bmg/__17.html
      publisher: Federal Ministry of Justice

- id: enrol-at-university
  title: Enrol at your university
  description: Pay the semester fee and have a public health fund confirm your insurance status.
  movers: [studying]
  phase: firstDays
  waitsFor: [accept-admission, health-insurance]
  guide: university
  documents: [Passport, Admission letter, Original certificates]
  due:
    anchor: studyStart
    amount: -2
    unit: weeks
    rule: Aim for 2 weeks before classes. The date in your admission letter is the one that counts, and may be earlier.
    legal: false

- id: open-bank-account
  title: Open a bank account in your own name
  description: Most banks ask for your registration certificate. If you have none or are refused, ask for a Basiskonto.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: bank-account
  documents: [Passport or other identity document, Registration certificate if you have one]
  due:
    anchor: arrival
    amount: 3
    unit: weeks
    rule: Try to have an account within 3 weeks, in time for rent and other payments.
    legal: false

- id: tax-id
  title: Receive your tax ID
  description: The Steuer-ID comes by post after your first registration. Employers, banks and the child benefit office ask for it.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  waitsFor: [register-address]
  guide: tax-id-and-income-tax
  due:
    anchor: moveIn
    amount: 6
    unit: weeks
    rule: If it has not come about 6 weeks after you moved in, it is worth asking the tax office.
    legal: false

- id: give-payroll-details
  title: Tell your employer your health fund
  description: If you name no fund in time, the employer registers you with one. Hand in your IBAN too, and your tax ID when it arrives.
  appliesTo: Employees who must be in public health insurance.
  movers: [working]
  phase: firstMonth
  waitsFor: [health-insurance]
  guide: health-insurance
  due:
    anchor: workStart
    amount: 2
    unit: weeks
    rule: Straight away, and at the latest 2 weeks after the job starts.
    legal: true
    source:
      title: Social Code V, section 175
      url: https://www.gesetze-im-internet.de/sgb_5/__175.html
      publisher: Federal Ministry of Justice

- id: residence-permit
  title: Apply for your residence permit
  description: The application must reach the immigration office before your visa ends. If your nationality lets you apply after entering without a visa, apply within 90 days of entry.
  appliesTo: Citizens of countries outside the EU, EEA and Switzerland whose visa does not cover the whole stay.
  movers: [relocating, studying, working, family]
  phase: firstMonth
  waitsFor: [register-address, health-insurance]
  guide: residence-permit
  documents: [Passport, Biometric photo, Registration certificate, Proof of insurance and funds]

- id: enrol-children
  title: Enrol your children in school or childcare
  description: School is compulsory from about age 6. For younger children, join several Kita waiting lists.
  appliesTo: People who move with children.
  movers: [relocating, family, startingOver]
  phase: firstMonth
  guide: school-and-childcare
  documents: [Birth certificate, Registration certificate, Proof of measles protection]
  due:
    anchor: moveIn
    amount: 2
    unit: weeks
    rule: Try to contact the school in your first 2 weeks. Each state has its own rules.
    legal: false

- id: broadcasting-fee
  title: Sort out the broadcasting fee
  description: Register your home for the Rundfunkbeitrag, or give the number of the person in it who already pays.
  movers: [relocating, studying, working, family]
  phase: firstMonth
  waitsFor: [register-address]
  guide: household-bills
  due:
    anchor: moveIn
    amount: 1
    unit: months
    rule: Best done in your first month, because the fee builds up from moving in.
    legal: false

- id: check-work-conditions
  title: Read your work conditions before taking a job
  description: Your permit or its extra sheet says whether you may work, how much, and whether freelancing is allowed.
  appliesTo: Citizens of countries outside the EU, EEA and Switzerland.
  movers: [studying, family, startingOver]
  phase: settlingIn
  guide: right-to-work

- id: child-benefit
  title: Ask about child benefit
  description: Kindergeld depends on your residence status and is paid back for 6 months at most.
  appliesTo: Parents.
  movers: [relocating, family]
  phase: settlingIn
  waitsFor: [tax-id]
  guide: start-family

- id: german-course
  title: Sign up for a German course
  description: If your permit gives a right to an integration course, that right normally ends one year after the permit is issued.
  movers: [relocating, working, family, startingOver]
  phase: settlingIn
  guide: learning-german

- id: exchange-driving-licence
  title: Exchange your driving licence
  description: Apply in your first weeks, because tests and processing take months. An application does not let you keep driving.
  appliesTo: Drivers who take up residence in Germany with a licence from outside the EU or EEA.
  movers: [relocating, studying, working, family, startingOver]
  phase: settlingIn
  waitsFor: [register-address]
  guide: driving
  due:
    anchor: arrival
    amount: 6
    unit: months
    rule: Your foreign licence is valid for 6 months from taking up residence in Germany. Count from your arrival to be safe.
    legal: true
    source:
      title: Driving Licence Ordinance, section 29
      url: https://www.gesetze-im-internet.de/fev_2010/__29.html
      publisher: Federal Ministry of Justice
