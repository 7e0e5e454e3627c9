- term: USCIS
  definition: US Citizenship and Immigration Services, the agency that decides applications for green cards, work permits and citizenship.
  guide: extending-status
- term: CBP
  aliases: [Customs and Border Protection]
  definition: The agency that checks people and goods at airports and borders.
  guide: entry-and-customs
- term: green card
  definition: The card that shows you are a lawful permanent resident, free to live and work in the US.
  guide: green-card-and-citizenship
- term: I-94
  definition: Your online arrival record. It shows your status and the date until which you were admitted.
  guide: proving-status
- term: ESTA
  definition: Online travel approval for short visits by citizens of Visa Waiver Program countries.
  guide: start-travelling
- term: A-Number
  definition: Your personal immigration file number. It starts with A and is printed on notices, work permits and green cards.
  guide: legal-help
- term: AR-11
  definition: The form that tells USCIS your new address.
  guide: proving-status
- term: I-20
  definition: The form from your school that you need to get and keep F-1 or M-1 student status.
  guide: start-studying
- term: DSO
  aliases: [designated school official]
  definition: The staff member who looks after international students' immigration records.
  guide: start-studying
- term: SEVIS
  definition: The government database of international students and exchange visitors.
  guide: start-studying
- term: CPT
  definition: Curricular Practical Training. School approval for an F-1 student to do work that is part of the course.
  guide: right-to-work
- term: EAD
  aliases: [Employment Authorization Document]
  definition: The work permit card issued by USCIS.
  guide: right-to-work
- term: Form I-9
  definition: The form on which every new employee proves identity and permission to work.
  guide: right-to-work
- term: I-797
  definition: A notice from USCIS, such as a receipt or an approval.
  guide: start-working
- term: advance parole
  definition: A permit to travel abroad and ask to return while certain applications are pending. It does not guarantee entry, and is risky after time here without permission.
  guide: start-family
- term: adjustment of status
  definition: Applying for a green card from inside the US.
  guide: green-card-and-citizenship
- term: affidavit of support
  aliases: [I-864]
  definition: A sponsor's binding promise to support a relative financially.
  guide: family-reunion
- term: priority date
  definition: The date that fixes your place in the queue for a green card.
  guide: family-reunion
- term: unlawful presence
  definition: Time in the US without permission. It can bar you from returning after you leave.
  guide: extending-status
- term: naturalization
  definition: The process of becoming a US citizen.
  guide: green-card-and-citizenship
- term: asylee
  aliases: [asylees]
  definition: A person who has been granted asylum in the US.
  guide: asylum
- term: DACA
  definition: Deferred Action for Childhood Arrivals. Temporary protection from deportation for some people who came as children.
  guide: extending-status
- term: VAWA
  definition: A law that lets some abused relatives of citizens and permanent residents apply for status alone. It covers every gender.
  guide: leaving-abuse
- term: accredited representative
  definition: A nonprofit worker whom the Justice Department allows to give immigration advice.
  guide: legal-help
- term: Selective Service
  definition: The government list of young men who could be called up if there were a military draft.
  guide: start-relocating
- term: Social Security number
  aliases: [SSN]
  definition: Your nine-digit number for work, tax and credit records.
  guide: ssn-and-itin
- term: ITIN
  definition: Individual Taxpayer Identification Number, for people who cannot get a Social Security number. It gives no right to work.
  guide: ssn-and-itin
- term: IRS
  definition: Internal Revenue Service, the federal tax agency.
  guide: taxes
- term: W-2
  definition: The yearly statement from your employer of your pay and the tax taken from it.
  guide: taxes
- term: DMV
  definition: The usual name for the state office that issues driver's licenses and ID cards.
  guide: driving
- term: security deposit
  definition: Money that a landlord holds against damage or unpaid rent and returns after you leave.
  guide: deposits-and-repairs
- term: co-signer
  definition: A person who signs your lease or loan and must pay if you do not.
  guide: renting
- term: Medicaid
  definition: State-run health coverage for people with low incomes. Immigration conditions apply.
  guide: health-insurance
- term: deductible
  definition: The amount you pay for care each year before your insurance pays for most services.
  guide: health-insurance
- term: copay
  definition: A fixed amount that you pay for a visit or a medicine when you are insured.
  guide: health-insurance
- term: sliding scale
  definition: A price that is lower when your income is lower.
  guide: care-without-insurance
- term: checking account
  definition: An everyday bank account for pay, bills and a debit card.
  guide: bank-account
- term: routing number
  definition: The nine-digit number that identifies your bank for payments inside the US.
  guide: bank-account
- term: credit score
  definition: A number that tells lenders and landlords how reliably you have repaid debts.
  guide: credit-history
- term: school district
  definition: The local body that runs the public schools in an area.
  guide: school
- term: ESL
  aliases: [ESOL]
  definition: English classes for people who speak another language.
  guide: english-classes
- term: community college
  aliases: [community colleges]
  definition: A local public college with two-year degrees, job training and lower fees.
  guide: college-and-qualifications
- term: workers' compensation
  definition: Insurance that pays for treatment and some lost wages after an injury at work.
  guide: rights-at-work
