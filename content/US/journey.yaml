- id: get-travel-permission
  title: Get your ESTA or visitor visa
  description: Check the current entry rules for your nationality and apply on the official site before you pay for flights.
  appliesTo: Most visitors. Canadian citizens usually need neither.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  documents:
    - Passport
    - Travel plans
  due:
    anchor: arrival
    amount: -3
    unit: months
    rule: Aim to start about 3 months ahead. Visa interviews can take longer to get.
    legal: false

- id: buy-travel-insurance
  title: Buy travel health insurance
  description: Visitors pay the full price of American medical care. Choose a policy that covers hospital stays and the flight home.
  movers: [travelling]
  phase: beforeYouGo
  guide: start-travelling
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: Best done when you book, or about 2 weeks before the trip.
    legal: false

- id: save-trip-details
  title: Save your return ticket and first address
  description: The border officer may ask where you will stay, how you will pay and when you will leave. Check what you must declare.
  movers: [travelling]
  phase: beforeYouGo
  guide: entry-and-customs
  documents:
    - Return ticket
    - Hotel booking or host's address

- id: pay-immigrant-fee
  title: Pay the USCIS immigrant fee
  description: Your green card is not produced until this is paid. Plan to land before your immigrant visa expires.
  appliesTo: People who arrive on an immigrant visa.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  documents:
    - A-Number and case number from the consulate
  due:
    anchor: arrival
    amount: -2
    unit: weeks
    rule: It helps to pay about 2 weeks before you fly.
    legal: false

- id: collect-records
  title: Collect the records you will need for life here
  description: Certificates and translations are much easier to get while you are still at home.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating
  documents:
    - Birth and marriage certificates
    - Vaccination records
    - Diplomas and transcripts
    - Driving record

- id: choose-mailing-address
  title: Choose a US address for your green card
  description: Your green card and Social Security card come by mail. Pick an address that will be safe for several months, and confirm it at the border.
  appliesTo: People who arrive on an immigrant visa.
  movers: [relocating]
  phase: beforeYouGo
  guide: start-relocating

- id: get-i-20
  title: Get your I-20 and pay the SEVIS fee
  description: Your school issues the form after you show how you will pay. Exchange students get a DS-2019 instead.
  movers: [studying]
  phase: beforeYouGo
  guide: start-studying
  documents:
    - Admission letter
    - Proof of funds
    - Passport
  due:
    anchor: studyStart
    amount: -4
    unit: months
    rule: Try to have the form about 4 months before classes, to leave time for the visa.
    legal: false

- id: get-student-visa
  title: Apply for your student visa
  description: Book the interview early. Choose a flight that lands no more than 30 days before the start date on your form.
  movers: [studying]
  phase: beforeYouGo
  waitsFor: [get-i-20]
  guide: start-studying
  documents:
    - I-20 or DS-2019
    - SEVIS fee receipt
    - Proof of funds
  due:
    anchor: studyStart
    amount: -3
    unit: months
    rule: Aim to apply about 3 months before your course.
    legal: false

- id: check-campus-health-plan
  title: Check your college's health plan and vaccine rules
  description: Find out when the plan starts and which vaccination records you must send before you can register for classes.
  movers: [studying]
  phase: beforeYouGo
  guide: health-insurance

- id: get-work-visa
  title: Get your petition approval and work visa
  description: Ask your employer for the approval notice and a copy of the petition, then apply for the visa if you need one.
  movers: [working]
  phase: beforeYouGo
  guide: start-working
  documents:
    - Form I-797
    - Passport
    - Job offer
  due:
    anchor: workStart
    amount: -3
    unit: months
    rule: Aim to begin the visa application at least 3 months before the job starts.
    legal: false

- id: confirm-job-terms
  title: Get your pay and benefits in writing
  description: Confirm the wage, the work location, who pays for the move and the day your health insurance begins.
  movers: [working]
  phase: beforeYouGo
  guide: start-working

- id: learn-work-rights
  title: Learn your rights as a worker
  description: Read the rules on minimum wage and overtime, and save the Labor Department's number. Always keep your own passport.
  movers: [working]
  phase: beforeYouGo
  guide: rights-at-work

- id: choose-family-route
  title: Find your family route and file the petition
  description: The sponsor's status decides which relatives can come and how long the queue is. Dependents of students and workers apply for a dependent visa instead.
  movers: [family]
  phase: beforeYouGo
  guide: family-reunion
  documents:
    - Proof of the sponsor's status

- id: gather-relationship-evidence
  title: Gather proof of your relationship
  description: Both of you should keep a full copy, with English translations.
  movers: [family]
  phase: beforeYouGo
  guide: family-reunion
  documents:
    - Marriage or birth certificates
    - Divorce papers from earlier marriages
    - Photos, messages and joint bills

- id: prepare-support-promise
  title: Prepare the sponsor's promise of support
  description: Form I-864 is a binding contract. Read it together, and find a joint sponsor if the income is too low.
  appliesTo: Most family green card cases.
  movers: [family]
  phase: beforeYouGo
  waitsFor: [choose-family-route]
  guide: family-reunion
  documents:
    - Sponsor's tax return
    - Sponsor's pay stubs

- id: find-safe-place
  title: Find a safe place and local support
  description: If you need a bed, food or clothes, call 211. If someone is hurting you, call 1-800-799-7233, or 911 in danger.
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over

- id: secure-documents
  title: Keep your papers and mail safe
  description: Photograph every document, store the copies privately, and choose an address where letters will reach you.
  movers: [startingOver]
  phase: firstDays
  guide: start-starting-over

- id: get-status-advice
  title: Get trusted advice on your status
  description: If you are unsure what your papers allow, ask an attorney or accredited nonprofit before you file, work or claim a benefit.
  movers: [startingOver]
  phase: firstDays
  guide: legal-help
  documents:
    - Passport or other ID
    - Every immigration letter
  due:
    anchor: arrival
    amount: 2
    unit: weeks
    rule: Try to make contact in your first 2 weeks, as free services have waiting lists.
    legal: false

- id: check-i-94
  title: Check and print your I-94
  description: This record shows your status and when your stay ends. Ask for any mistake to be corrected, and carry a copy.
  appliesTo: People who entered with a temporary visa or an ESTA.
  movers: [travelling, studying, working, family]
  phase: firstDays
  guide: proving-status
  documents:
    - Passport
  due:
    anchor: arrival
    amount: 3
    unit: days
    rule: A good habit is to check within 3 days of every entry.
    legal: false

- id: get-phone
  title: Get a prepaid SIM or eSIM
  description: Prepaid plans need no credit history. Check first that your phone works on the network.
  movers: [relocating, studying, working, travelling, family, startingOver]
  phase: firstDays
  guide: phone-and-internet

- id: plan-local-travel
  title: Work out how to get around
  description: See how to pay on local buses and trains. If you will rent a car, check the state's rules for foreign licenses.
  movers: [travelling]
  phase: firstDays
  guide: public-transport

- id: know-urgent-care
  title: Know where to go if you get sick
  description: Save your insurer's number and find the nearest urgent care center. Call 911 in an emergency.
  movers: [travelling]
  phase: firstDays
  guide: doctors-and-urgent-care

- id: report-to-school
  title: Check in with your international office
  description: Your school official must confirm your arrival in SEVIS. Ask about your I-94, and ask before you take any job.
  movers: [studying]
  phase: firstDays
  guide: start-studying
  documents:
    - Passport
    - I-20 or DS-2019
    - I-94
    - US address
  due:
    anchor: studyStart
    amount: -3
    unit: days
    rule: Aim to check in a few days before your program starts, or earlier if your school says so.
    legal: false

- id: complete-i-9
  title: Complete Form I-9 with your employer
  description: Fill in your part by your first day, then show original documents within 3 business days of starting.
  appliesTo: Everyone hired as an employee in the US.
  movers: [working]
  phase: firstDays
  guide: right-to-work
  documents:
    - Passport and I-94, or other documents from the official list
  due:
    anchor: workStart
    amount: 0
    unit: days
    rule: Your part is due by your first day of work. Documents follow within 3 business days.
    legal: true
    source:
      title: Form I-9, employment eligibility verification
      url: https://www.uscis.gov/i-9
      publisher: US Citizenship and Immigration Services

- id: find-home
  title: Find a home and sign the lease
  description: See the place before you pay, and film its condition on the day you move in.
  appliesTo: If you do not already have a long-term home.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: renting
  documents:
    - Photo ID
    - Proof of income or savings

- id: report-address
  title: Report your new address to USCIS
  description: Make one report for each person after every move. Students tell their school too. If you have an immigration court case, also tell the court within 5 days.
  appliesTo: Most people who are not US citizens.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: proving-status
  documents:
    - Receipt numbers of open applications
  due:
    anchor: moveIn
    amount: 10
    unit: days
    rule: Within 10 days of each move. An immigration court must be told sooner, within 5 days.
    legal: true
    source:
      title: How to change your address
      url: https://www.uscis.gov/addresschange
      publisher: US Citizenship and Immigration Services

- id: get-ssn
  title: Get your Social Security number
  description: It is free. If you already requested it with your visa or work permit, follow up when no card arrives.
  appliesTo: People who are allowed to work. Students usually need a job offer first.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  guide: ssn-and-itin
  documents:
    - Passport
    - Proof of status and work permission

- id: get-health-insurance
  title: Sign up for health insurance
  description: Ask about an employer's or relative's plan first. The Marketplace period for people who move to the US usually lasts 60 days.
  movers: [relocating, working, family, startingOver]
  phase: firstMonth
  guide: health-insurance
  due:
    anchor: arrival
    amount: 3
    unit: weeks
    rule: Aim to choose within 3 weeks, since sign-up periods are short.
    legal: false

- id: open-bank-account
  title: Open a checking account
  description: Go to a branch if you have no Social Security number yet. Ask about a secured card to start your credit history.
  movers: [relocating, studying, working, family, startingOver]
  phase: firstMonth
  waitsFor: [get-phone]
  guide: bank-account
  documents:
    - Passport
    - Second ID
    - Proof of address
  due:
    anchor: arrival
    amount: 2
    unit: weeks
    rule: Try to open it in your first 2 weeks.
    legal: false

- id: enroll-children
  title: Enroll your children in school
  description: Contact the school district for your address. Public school is free and takes new students all year.
  appliesTo: If you have school-age children.
  movers: [relocating, working, family, startingOver]
  phase: firstMonth
  guide: school
  documents:
    - Proof of age
    - Proof of address
    - Vaccination records
  due:
    anchor: moveIn
    amount: 1
    unit: weeks
    rule: Aim to contact the district in your first week at the address.
    legal: false

- id: check-selective-service
  title: Check your Selective Service registration
  description: Registration was due to become automatic in December 2026. Confirm on the official site that you are listed, since a gap can harm a citizenship application. If you have no status, get legal advice now.
  appliesTo: Men aged 18 to 25 who live in the US, except those with a valid temporary visa status.
  movers: [relocating, family, startingOver]
  phase: firstMonth
  guide: start-relocating
  due:
    anchor: arrival
    amount: 30
    unit: days
    rule: You must be registered within 30 days of arriving.
    legal: true
    source:
      title: Registration for immigrants
      url: https://www.sss.gov/register/immigrants/
      publisher: Selective Service System

- id: get-state-id
  title: Get a driver's license or state ID
  description: Look up your state's deadline for new residents. Decline voter registration unless you are a US citizen.
  movers: [relocating, working, family]
  phase: firstMonth
  waitsFor: [get-ssn]
  guide: driving
  documents:
    - Passport
    - Proof of status
    - Two proofs of address
    - Foreign license

- id: marry-on-k-1
  title: If you came on a K-1 visa, marry in time
  description: Marry the citizen who sponsored you, then apply for your green card promptly. Do not travel abroad without advice.
  appliesTo: Only K-1 fiancé(e) visa holders and their sponsors.
  movers: [family]
  phase: settlingIn
  guide: start-family
  documents:
    - Passport
    - Marriage license
  due:
    anchor: arrival
    amount: 89
    unit: days
    rule: Within 90 days of entry, counting the day you land. Go by the date on your I-94 if it is earlier.
    legal: true
    source:
      title: Visas for fiancé(e)s of US citizens
      url: https://www.uscis.gov/family/family-of-us-citizens/visas-for-fiancees-of-us-citizens
      publisher: US Citizenship and Immigration Services

- id: note-conditional-card
  title: If your green card is for two years, note its end date
  description: File Form I-751 in the 90 days before the card expires. Keep collecting proof of your life together.
  appliesTo: People who became residents through a marriage less than 2 years old.
  movers: [family]
  phase: settlingIn
  guide: start-family

- id: file-asylum
  title: If you fear going home, file for asylum in time
  description: Work with a legal adviser and file Form I-589 well before the year ends. Exceptions for late claims are narrow.
  appliesTo: Only people who want to ask for asylum. Resettled refugees do not need to.
  movers: [startingOver]
  phase: settlingIn
  guide: asylum
  documents:
    - Identity papers
    - Proof of your arrival date
    - Evidence of what happened
  due:
    anchor: arrival
    amount: 364
    unit: days
    rule: Within one year of the day you last entered the US. Check that date on your entry papers, and do not wait for the last day.
    legal: true
    source:
      title: Obtaining asylum in the United States
      url: https://www.uscis.gov/humanitarian/refugees-and-asylum/asylum/obtaining-asylum-in-the-united-states
      publisher: US Citizenship and Immigration Services

- id: apply-refugee-green-card
  title: If you came as a refugee, prepare your green card application
  description: You must apply one year after admission, and delay can put you at risk of detention. A petition for a spouse or child is due within 2 years of admission.
  appliesTo: Only people admitted as refugees.
  movers: [startingOver]
  phase: settlingIn
  guide: start-starting-over
  due:
    anchor: arrival
    amount: 10
    unit: months
    rule: Aim to see a legal adviser by month 10, so that you can file when the year is complete.
    legal: false

- id: file-tax-forms
  title: File your first tax forms
  description: The return for each calendar year is usually due on April 15 of the next. Nonresident F and J students send Form 8843 even with no income.
  movers: [relocating, studying, working, family, startingOver]
  phase: settlingIn
  guide: taxes
  documents:
    - Forms W-2 and 1099
    - Social Security number or ITIN
    - Travel dates

- id: leave-on-time
  title: Leave by the date on your I-94
  description: Check that your flight is on or before that date. An ESTA stay cannot be extended, and visa holders must apply for more time before it ends.
  movers: [travelling]
  phase: settlingIn
  waitsFor: [check-i-94]
  guide: extending-status
