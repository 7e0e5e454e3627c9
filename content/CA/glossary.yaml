- term: IRCC
  definition: Immigration, Refugees and Citizenship Canada, the federal department that decides on visas, permits and citizenship.
  guide: proving-status
- term: Canada Border Services Agency
  aliases: [CBSA]
  definition: The agency that checks people and goods at the border and carries out removals.
  guide: entry-and-customs
- term: eTA
  aliases: [electronic travel authorization]
  definition: An online permission that many travellers who need no visa must have to fly to Canada.
  guide: entry-and-customs
- term: Confirmation of Permanent Residence
  aliases: [COPR]
  definition: The document that shows you were approved for permanent residence and, once completed, the date it began.
  guide: proving-status
- term: PR card
  definition: The card that proves you are a permanent resident. You need it to return to Canada by plane, bus, train or boat.
  guide: proving-status
- term: UCI
  definition: Unique client identifier, your personal number on immigration documents.
  guide: proving-status
- term: visitor record
  definition: A paper that gives the date by which a visitor must leave. It is not a visa.
  guide: extending-status
- term: maintained status
  aliases: [implied status]
  definition: Your right to stay while you wait for a decision, if you applied to extend before your status ended.
  guide: extending-status
- term: flagpoling
  definition: Leaving Canada and returning at once to get a permit at the border. It ended for most people in December 2024.
  guide: extending-status
- term: Social Insurance Number
  definition: Your private nine-digit number for work, tax and benefits, often called a SIN.
  guide: social-insurance-number
- term: Service Canada
  definition: The federal offices that handle Social Insurance Numbers, Employment Insurance and pensions.
  guide: social-insurance-number
- term: settlement agency
  definition: A local organization that gives newcomers free help with forms, language and work.
  guide: start-relocating
- term: Express Entry
  definition: The online system that ranks skilled workers and invites some to apply for permanent residence.
  guide: permanent-residence-and-citizenship
- term: Provincial Nominee Program
  aliases: [PNP]
  definition: A route in which a province chooses people for permanent residence.
  guide: permanent-residence-and-citizenship
- term: super visa
  definition: A visa for long visits by the parents and grandparents of citizens and permanent residents.
  guide: family-sponsorship
- term: common-law partner
  definition: For immigration, a person who has lived with you as a couple for at least 12 months in a row.
  guide: family-sponsorship
- term: social assistance
  definition: Last-resort money from a province for food and housing. Claiming it can affect a sponsorship.
  guide: family-sponsorship
- term: refugee claimant
  aliases: [refugee claimants]
  definition: A person who has asked for asylum in Canada and is waiting for a decision.
  guide: asylum
- term: protected person
  aliases: [protected persons]
  definition: A person whom Canada has accepted as needing refugee protection.
  guide: asylum
- term: Immigration and Refugee Board
  aliases: [IRB]
  definition: The independent tribunal that decides refugee claims and some immigration appeals.
  guide: asylum
- term: Basis of Claim
  definition: The part of a refugee claim in which you explain why you need protection. It has a strict deadline.
  guide: asylum
- term: Safe Third Country Agreement
  definition: The agreement under which most people who come by land from the United States to claim asylum are sent back.
  guide: asylum
- term: legal aid
  definition: A provincial service that pays for a lawyer in some cases when your income is low.
  guide: legal-help
- term: duty counsel
  definition: A lawyer at a court or tribunal who gives free, short advice on the day.
  guide: legal-help
- term: Landlord and Tenant Board
  definition: The tribunal that decides rental disputes and evictions in Ontario.
  guide: repairs-and-eviction
- term: Residential Tenancy Branch
  definition: The office that decides rental disputes in British Columbia.
  guide: repairs-and-eviction
- term: Tribunal administratif du logement
  definition: The tribunal that decides rental disputes in Quebec.
  guide: repairs-and-eviction
- term: hydro
  definition: The everyday word for electricity service in much of Canada.
  guide: household-bills
- term: OHIP
  definition: The Ontario Health Insurance Plan, Ontario's public health coverage.
  guide: health-card
- term: MSP
  definition: The Medical Services Plan, British Columbia's public health coverage.
  guide: health-card
- term: RAMQ
  definition: The agency that runs Quebec's public health insurance and issues its health card.
  guide: health-card
- term: AHCIP
  definition: The Alberta Health Care Insurance Plan, Alberta's public health coverage.
  guide: health-card
- term: ServiceOntario
  definition: Ontario's offices for health cards, photo cards and vehicle papers.
  guide: health-card
- term: walk-in clinic
  aliases: [walk-in clinics]
  definition: A clinic where you can see a doctor without being a regular patient.
  guide: doctors-and-urgent-care
- term: Interim Federal Health Program
  aliases: [IFHP]
  definition: Temporary health coverage for refugee claimants, resettled refugees and some other groups.
  guide: care-without-insurance
- term: chequing account
  definition: A bank account for daily payments, called a current or checking account elsewhere.
  guide: bank-account
- term: Interac e-Transfer
  aliases: [e-Transfer]
  definition: A way to send money between Canadian accounts with an email address or phone number. It is hard to reverse.
  guide: bank-account
- term: void cheque
  definition: A cancelled cheque or bank form that shows your account details for pay or automatic payments.
  guide: bank-account
- term: secured credit card
  definition: A credit card backed by a deposit, for people with no credit history.
  guide: credit-history
- term: FINTRAC
  definition: The federal agency that watches for money laundering and registers money transfer businesses.
  guide: sending-money
- term: Canada Revenue Agency
  aliases: [CRA]
  definition: The federal tax office. It also pays several benefits.
  guide: income-tax
- term: T4
  definition: A yearly slip from your employer that shows your pay and the tax taken from it.
  guide: income-tax
- term: notice of assessment
  definition: The tax office's answer to your return. It is often used as proof of income.
  guide: income-tax
- term: designated learning institution
  aliases: [DLI, designated learning institutions]
  definition: A school that is approved to take international students.
  guide: college-and-university
- term: provincial attestation letter
  definition: A letter that shows you have one of a province's limited places for international students.
  guide: start-studying
- term: CAQ
  definition: The Quebec Acceptance Certificate, the province's approval for a temporary stay to study or for some jobs.
  guide: start-studying
- term: post-graduation work permit
  aliases: [PGWP]
  definition: An open work permit for graduates of certain Canadian programs.
  guide: college-and-university
- term: CEGEP
  definition: A public college in Quebec, with technical programs and programs that lead to university.
  guide: college-and-university
- term: school board
  definition: The local body that runs public schools. In Quebec, French schools are run by a school service centre.
  guide: school-and-childcare
- term: LINC
  aliases: [CLIC]
  definition: Free government language classes for permanent residents and protected persons. LINC teaches English and CLIC teaches French.
  guide: language-classes
- term: LMIA
  definition: Labour Market Impact Assessment, a decision that some employers need before hiring a foreign worker. The employer pays for it.
  guide: right-to-work
- term: open work permit
  definition: A permit that lets you work for almost any employer.
  guide: right-to-work
- term: closed work permit
  definition: A permit that lets you work only for the employer named on it.
  guide: right-to-work
- term: pay stub
  aliases: [pay stubs]
  definition: The statement that comes with your wages and shows your pay and deductions.
  guide: rights-at-work
- term: Employment Insurance
  definition: A federal plan, paid for from wages, that replaces some income after a job loss, an illness or a birth.
  guide: rights-at-work
- term: Record of Employment
  definition: The form an employer issues when your pay stops. It is used for Employment Insurance claims.
  guide: rights-at-work
- term: educational credential assessment
  aliases: [ECA]
  definition: A report that compares a foreign diploma with Canadian ones.
  guide: foreign-qualifications
- term: bridging program
  aliases: [bridging programs]
  definition: A course that helps people trained abroad enter their profession in Canada.
  guide: foreign-qualifications
