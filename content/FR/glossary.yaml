- term: préfecture
  definition: The state's office in each département. It decides on residence permits.
  guide: renew-permit
- term: non-European
  aliases: [non-Europeans]
  definition: In French residence rules, from outside the EU, Iceland, Liechtenstein, Norway and Switzerland. British newcomers count as non-European.
  guide: start-relocating
- term: mairie
  definition: The town hall, which handles primary school enrolment, childcare and civil records.
  guide: school
- term: VLS-TS
  definition: A long-stay visa that works as a residence permit once you validate it online.
  guide: validate-visa
- term: ANEF
  definition: The Interior Ministry's website for validating visas and requesting residence cards.
  guide: validate-visa
- term: OFII
  definition: The French immigration and integration office. It runs integration courses, family reunion files and asylum reception.
  guide: validate-visa
- term: CIR
  definition: The integration contract under which newcomers take civic classes and, if needed, French lessons.
  guide: validate-visa
- term: carte de séjour
  aliases: [titre de séjour]
  definition: A residence card for a foreign national.
  guide: renew-permit
- term: timbre fiscal
  definition: An electronic tax stamp, bought online or at a tobacco shop, for paying official fees.
  guide: validate-visa
- term: récépissé
  definition: A receipt that lets you stay lawfully while a permit request is examined.
  guide: renew-permit
- term: carte de résident
  definition: A renewable 10-year residence card that allows work.
  guide: residence-and-citizenship
- term: examen civique
  definition: The test on French values and institutions required for longer cards and naturalisation.
  guide: residence-and-citizenship
- term: OQTF
  definition: An order to leave France. The time to appeal can be extremely short.
  guide: legal-help
- term: regroupement familial
  definition: The procedure by which a non-European resident brings a spouse and children under 18.
  guide: family-reunion
- term: réunification familiale
  definition: The family procedure for people granted protection, with no income or housing test.
  guide: family-reunion
- term: Pacs
  definition: A civil partnership between two adults.
  guide: family-reunion
- term: DCEM
  definition: A document that lets a foreign child living in France return after travel without a visa.
  guide: start-family
- term: attestation d'accueil
  definition: An invitation, approved by the town hall, from a person hosting a non-European visitor.
  guide: start-travelling
- term: SPADA
  definition: The first reception service for people who want to ask for asylum.
  guide: asylum
- term: GUDA
  definition: The counter where the préfecture and OFII register an asylum request.
  guide: asylum
- term: OFPRA
  definition: The office that interviews asylum seekers and decides their cases.
  guide: asylum
- term: CNDA
  definition: The national court for appeals against asylum refusals.
  guide: asylum
- term: CCAS
  definition: A town's social action centre, where you can ask for a social worker or emergency aid.
  guide: start-starting-over
- term: domiciliation
  definition: A free official postal address for someone with no stable home.
  guide: emergency-shelter
- term: point-justice
  definition: A place offering free, confidential legal information.
  guide: legal-help
- term: aide juridictionnelle
  definition: State payment of lawyers' and court costs for people with low resources.
  guide: legal-help
- term: Défenseur des droits
  definition: The independent authority that helps with discrimination and disputes with public services.
  guide: legal-help
- term: ordonnance de protection
  definition: An urgent court order that protects a person from a violent partner or former partner.
  guide: domestic-abuse
- term: lettre recommandée
  definition: A registered letter. With a signed receipt, it proves when your message arrived.
  guide: deposit-and-notice
- term: justificatif de domicile
  definition: A recent paper proving your address, such as an energy bill.
  guide: household-bills
- term: traducteur assermenté
  definition: A court-listed translator whose work is accepted by French offices.
  guide: french-classes
- term: garant
  definition: Someone who promises the landlord to cover your unpaid rent.
  guide: renting
- term: Visale
  definition: A free rent guarantee for young people and some employees.
  guide: renting
- term: état des lieux
  definition: The signed record of a home's condition when you move in and out.
  guide: deposit-and-notice
- term: dépôt de garantie
  definition: The deposit that a landlord holds during the lease.
  guide: deposit-and-notice
- term: préavis
  definition: The notice period before a lease or job ends.
  guide: deposit-and-notice
- term: trêve hivernale
  definition: The pause in evictions from 1 November to 31 March.
  guide: repairs-and-eviction
- term: ADIL
  definition: The local agency that gives free legal information on housing.
  guide: repairs-and-eviction
- term: HLM
  definition: Social housing with a reduced rent.
  guide: emergency-shelter
- term: CAF
  definition: The office that pays family, housing and low-income benefits.
- term: CPAM
  definition: Your local office of the public health insurance system.
  guide: health-insurance
- term: carte Vitale
  definition: The green card that sends your medical claims to the health fund.
  guide: health-insurance
- term: mutuelle
  definition: Top-up insurance for medical costs that the state does not refund.
  guide: health-insurance
- term: feuille de soins
  definition: A paper form for claiming a medical refund without a carte Vitale.
  guide: health-insurance
- term: médecin traitant
  definition: The regular doctor whom you declare to the health fund.
  guide: doctors
- term: tiers payant
  definition: An arrangement in which your insurer pays the doctor or pharmacy directly.
  guide: doctors
- term: PMI
  definition: Free public health centres for pregnancy and children under 6.
  guide: doctors
- term: SAMU
  definition: The emergency medical service, reached on 15.
  guide: urgent-care
- term: AME
  definition: State medical aid for low-income residents who have no permit.
  guide: care-without-insurance
- term: CMP
  definition: A free public mental health clinic serving one area.
  guide: mental-health
- term: droit au compte
  definition: The procedure by which the Banque de France makes a bank open a basic account for you.
  guide: bank-account
- term: avis d'imposition
  definition: The yearly tax notice, widely used as proof of income.
  guide: income-tax
- term: numéro fiscal
  definition: Your personal tax number.
  guide: income-tax
- term: Crous
  definition: The regional body for student housing, canteens and grants.
  guide: start-studying
- term: CVEC
  definition: A yearly student life charge, paid before enrolment.
  guide: start-studying
- term: UPE2A
  definition: French lessons within a school for pupils who have just arrived.
  guide: school
- term: crèche
  definition: A day nursery for children under 3.
  guide: childcare
- term: CDI
  definition: An employment contract with no end date.
  guide: start-working
- term: CDD
  definition: An employment contract for a fixed period.
  guide: start-working
- term: Smic
  definition: The legal minimum wage.
  guide: rights-at-work
- term: convention collective
  definition: An industry agreement that sets pay and conditions on top of the law.
  guide: rights-at-work
- term: France Travail
  definition: The public employment service, formerly Pôle emploi.
  guide: right-to-work
- term: conseil de prud'hommes
  definition: The court for disputes between employees and employers.
  guide: rights-at-work
- term: RIB
  definition: A slip showing your name and bank account number, requested for pay, rent and refunds.
  guide: bank-account
