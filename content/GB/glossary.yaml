- term: Home Office
  definition: The government department that decides visa, asylum and citizenship applications.
  guide: evisa
- term: UKVI
  aliases: [UK Visas and Immigration]
  definition: The part of the Home Office that handles visas. Your UKVI account holds your eVisa.
  guide: evisa
- term: eVisa
  definition: The online record of your immigration status and its conditions.
  guide: evisa
- term: share code
  definition: A code from your UKVI account that lets an employer, landlord or bank see your status. It lasts 90 days.
  guide: evisa
- term: BRP
  aliases: [biometric residence permit]
  definition: The plastic immigration card that eVisas replaced.
  guide: evisa
- term: public funds
  aliases: [public fund, no recourse to public funds]
  definition: A legal list of benefits and housing help that most visa holders must not claim. NHS care and state schools are not on it.
  guide: evisa
- term: ETA
  aliases: [electronic travel authorisation]
  definition: Digital permission to travel to the UK, for visitors who do not need a visa.
  guide: start-travelling
- term: Border Force
  definition: The officers who check passports and goods at UK ports and airports.
  guide: entry-and-customs
- term: EU Settlement Scheme
  definition: The scheme that gives settled or pre-settled status to Europeans who lived here by the end of 2020, and their families.
  guide: settlement-and-citizenship
- term: indefinite leave to remain
  aliases: [ILR]
  definition: Permission to live in the UK with no time limit. Also called settlement.
  guide: settlement-and-citizenship
- term: Life in the UK Test
  definition: A computer test on British history and society, needed for settlement and citizenship.
  guide: settlement-and-citizenship
- term: section 3C leave
  definition: The rule that continues your permission while a valid application, made in time, is decided.
  guide: extending-your-visa
- term: Immigration Health Surcharge
  aliases: [health surcharge]
  definition: A charge paid with most longer visa applications that gives access to NHS hospital care.
  guide: nhs-costs
- term: CAS
  aliases: [Confirmation of Acceptance for Studies]
  definition: The reference from your university that you need for a Student visa.
  guide: start-studying
- term: certificate of sponsorship
  definition: An electronic record of your job that a licensed employer issues for your work visa.
  guide: start-working
- term: Application Registration Card
  aliases: [ARC]
  definition: The card that shows you have claimed asylum.
  guide: asylum
- term: Migrant Help
  definition: The charity that runs the advice and support line for people seeking asylum.
  guide: asylum
- term: legal aid
  definition: State funding for a lawyer, for certain cases and usually for people on a low income.
  guide: legal-help
- term: solicitor
  definition: A regulated lawyer who advises you and prepares your case.
  guide: legal-help
- term: Citizens Advice
  definition: A network of charities giving free advice on money, housing, work and benefits.
  guide: legal-help
- term: Council Tax
  definition: A local tax on each home in England, Scotland and Wales, usually paid by the people who live there.
  guide: council-tax-and-bills
- term: TV Licence
  definition: A household fee for watching live television or using BBC iPlayer.
  guide: council-tax-and-bills
- term: guarantor
  definition: A person or company that agrees to pay your rent if you do not.
  guide: renting
- term: right to rent
  definition: The immigration check that landlords in England must make on adult tenants.
  guide: renting
- term: holding deposit
  definition: A small payment that reserves a rented home while your references are checked.
  guide: tenancy-deposits
- term: bailiffs
  definition: Officers who carry out court orders, such as evictions or collecting debts.
  guide: repairs-and-eviction
- term: NHS
  aliases: [National Health Service]
  definition: The UK's public health care system.
  guide: nhs-costs
- term: GP
  aliases: [general practitioner]
  definition: A family doctor, who treats common problems and refers you to specialists.
  guide: register-with-gp
- term: A&E
  aliases: [Accident and Emergency]
  definition: The hospital department for serious injuries and life-threatening illness.
  guide: urgent-care
- term: EHIC
  aliases: [European Health Insurance Card]
  definition: A card from a European health system that covers necessary care during a visit.
  guide: nhs-costs
- term: sort code
  definition: Six digits that identify your bank, used with your account number for payments.
  guide: bank-account
- term: Direct Debit
  definition: Your permission for a company to collect bills from your bank account.
  guide: bank-account
- term: Financial Conduct Authority
  aliases: [FCA]
  definition: The regulator of banks, lenders and money transfer firms.
  guide: sending-money
- term: Financial Ombudsman Service
  definition: A free, independent body that settles complaints about financial firms.
  guide: bank-account
- term: HMRC
  aliases: [HM Revenue and Customs]
  definition: The UK tax office.
  guide: income-tax
- term: PAYE
  aliases: [Pay As You Earn]
  definition: The system by which an employer takes tax from your wages.
  guide: income-tax
- term: Self Assessment
  definition: The yearly tax return for income that is not taxed through wages.
  guide: income-tax
- term: P60
  definition: Your employer's summary of your pay and tax for one tax year.
  guide: income-tax
- term: National Insurance number
  definition: Your lifelong reference for tax and social security contributions.
  guide: national-insurance-number
- term: Universal Credit
  definition: The main benefit for working-age people on a low income. It is a public fund.
- term: Acas
  definition: The free advice and dispute service for workers in England, Scotland and Wales.
  guide: rights-at-work
- term: DBS check
  definition: A criminal record check for certain jobs in England and Wales.
  guide: right-to-work
- term: ESOL
  definition: English classes for adults who have another first language.
  guide: english-classes
- term: UCAS
  definition: The service that handles applications for first degrees.
  guide: university
- term: UK ENIC
  definition: The agency that compares foreign qualifications with UK levels.
  guide: qualifications
- term: Ofsted
  definition: The inspector of schools and childcare in England.
  guide: childcare
- term: DVLA
  definition: The agency that issues driving licences in England, Scotland and Wales.
  guide: driving
- term: MOT
  definition: The yearly safety test that older vehicles must pass.
  guide: driving
- term: Railcard
  definition: A discount card for train fares in England, Scotland and Wales.
  guide: public-transport
- term: Oyster card
  definition: A prepaid card for public transport in London.
  guide: public-transport
