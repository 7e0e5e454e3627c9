- term: Home Affairs
  definition: The national government department that decides visas and citizenship.
  guide: visa-details
- term: VEVO
  definition: Visa Entitlement Verification Online, the free service that shows your current visa and its conditions.
  guide: visa-details
- term: ImmiAccount
  definition: Your sign-in on the Home Affairs website for lodging visa applications and reading letters about them.
  guide: visa-details
- term: ImmiCard
  definition: An identity card for refugees and certain other visa holders who have no passport.
  guide: visa-details
- term: subclass
  definition: The three-digit number that names a type of visa, such as 500 for students.
  guide: visa-details
- term: grant letter
  definition: The message from Home Affairs that confirms your visa and lists its dates and conditions.
  guide: visa-details
- term: bridging visa
  definition: A temporary visa that keeps you lawful while an application is decided or you arrange to leave.
  guide: next-visa
- term: de facto
  definition: Living as a committed couple without being married.
  guide: family-visas
- term: Assurance of Support
  definition: A legal promise to repay certain Centrelink payments made to a migrant.
  guide: family-visas
- term: Resident Return visa
  definition: The visa a permanent resident needs to re-enter Australia after the first five years.
  guide: residence-and-citizenship
- term: Administrative Review Tribunal
  definition: The independent body that can take a fresh look at many visa and Centrelink decisions.
  guide: legal-help
- term: registered migration agent
  definition: A visa adviser who is on the government's register and may charge for the work.
  guide: legal-help
- term: community legal centre
  aliases: [community legal centres]
  definition: A not-for-profit office where lawyers advise people for free.
  guide: legal-help
- term: biosecurity
  definition: Border checks on food, plants and animal products that keep pests and diseases out.
  guide: border-and-biosecurity
- term: Centrelink
  definition: The part of Services Australia that pays income support and family payments.
  guide: start-relocating
- term: myGov
  definition: The single online account for Medicare, Centrelink and the tax office.
  guide: tax-file-number
- term: Medicare
  definition: The public health scheme for citizens, permanent residents and some others.
  guide: medicare-and-insurance
- term: OSHC
  aliases: [Overseas Student Health Cover]
  definition: The health insurance that nearly all Student visa holders must keep for their whole stay.
  guide: medicare-and-insurance
- term: bulk billing
  aliases: [bulk bill]
  definition: The doctor charges Medicare directly, and you pay nothing.
  guide: doctors-and-medicines
- term: GP
  definition: General practitioner, the doctor you visit first for most health problems.
  guide: doctors-and-medicines
- term: tax file number
  aliases: [TFN]
  definition: Your personal, lifelong number with the tax office.
  guide: tax-file-number
- term: ATO
  definition: The Australian Taxation Office, which collects tax and oversees super payments.
  guide: tax-file-number
- term: ABN
  definition: Australian Business Number, used by businesses and people who work for themselves.
  guide: tax-file-number
- term: superannuation
  definition: Retirement savings that your employer pays into a fund for you. Usually called super.
  guide: tax-and-super
- term: BSB
  definition: A six-digit code for your bank and branch, used together with your account number.
  guide: bank-account
- term: PayID
  definition: A way to receive bank transfers using your mobile number or email address.
  guide: bank-account
- term: BPAY
  definition: A way to pay bills from your banking app with a biller code and a reference.
  guide: bank-account
- term: AUSTRAC
  definition: The agency that registers money transfer businesses and watches for money laundering.
  guide: sending-money
- term: condition report
  definition: The form that records marks and damage in a rental home when you move in.
  guide: bond-and-repairs
- term: share house
  definition: A home rented by several adults who split the rent and bills.
  guide: renting
- term: NBN
  definition: The national broadband network, which carries most home internet.
  guide: phone-and-internet
- term: rego
  definition: Short for vehicle registration, which must be kept paid for a car to be driven.
  guide: driving
- term: TAFE
  definition: Technical and Further Education, the public colleges that teach job skills.
  guide: university-and-tafe
- term: CRICOS
  definition: The official list of courses and providers that may take Student visa holders.
  guide: start-studying
- term: Confirmation of Enrolment
  aliases: [CoE]
  definition: The document from your education provider that you need for a Student visa.
  guide: start-studying
- term: census date
  definition: The last day on which a local student can drop a subject without owing its fee.
  guide: university-and-tafe
- term: AMEP
  aliases: [Adult Migrant English Program]
  definition: Free government English lessons for eligible migrants.
  guide: english-and-interpreters
- term: NAATI
  definition: The body that certifies translators and interpreters in Australia.
  guide: english-and-interpreters
- term: Fair Work Ombudsman
  definition: The free government service that explains and enforces pay and workplace rights.
  guide: rights-at-work
- term: penalty rates
  definition: Higher pay for working weekends, nights or public holidays.
  guide: rights-at-work
- term: casual loading
  definition: Extra hourly pay for casual employees in place of paid leave.
  guide: rights-at-work
- term: skills assessment
  definition: An official check that your training and experience match an occupation for a visa.
  guide: overseas-qualifications
- term: Ahpra
  definition: The national agency that registers doctors, nurses and other health practitioners.
  guide: overseas-qualifications
