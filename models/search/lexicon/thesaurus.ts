import { parseTable } from './parseList';

// Each row reads "words that articles use: everyday words and two-word phrases that point to them".
// Inflections, equivalent words and stop words need no entry: "kick out" also matches "kicked me out".

const HEALTH = `
  dentist dental: tooth, toothache, gum, cavity, braces, molar, dentist, dental;
  doctor sick: sick, fever, cough, flu, pain, ache, headache, migraine, stomach, vomit, diarrhea,
    diarrhoea, rash, infection, unwell, dizzy, throat, ear, eye, skin, allergy, disease, illness, checkup,
    gp, clinic, pediatrician, gynecologist, cancer, blood, symptom, temperature, xray, nausea, sore,
    swollen, itchy, lump, knee, covid, virus, constipation, urine, back hurt, no well, optician,
    dermatologist, ultrasound;
  emergency ambulance urgent: bleed, unconscious, faint, breathe, choke, poison, swallow, overdose,
    stroke, seizure, heart attack, chest pain, broken arm, broken leg, broken bone, wound, stitches,
    cut hand, cut finger, sprain, fracture, high fever, sick night, sick weekend, doctor closed, er,
    ambulance, hit head, head injury, child fall, baby fall, toddler fall, fall stairs, collapsed, bite,
    bitten, scald, burn hand, no wake;
  medicine pharmacy prescription: pill, tablet, drug, antibiotic, insulin, diabetes, asthma, inhaler,
    painkiller, chemist, drugstore, refill, contraception, birth control, medicine, pharmacy;
  doctor pregnant: abortion, miscarriage;
  disability: wheelchair, blind, deaf, autism, autistic, handicap;
  hospital: surgery, operation;
  health: medical, healthcare;
  uninsured: no insurance, no cover;
  insurance: uninsured, coverage, cover;
  pregnant maternity: pregnant, midwife, prenatal, antenatal, childbirth, give birth, expect baby;
  mental depression stress: sad, cry, unhappy, hopeless, lonely, loneliness, homesick, depressed, anxious,
    anxiety, panic, nightmare, trauma, ptsd, insomnia, memories, burnout, overwhelmed, isolated, nervous,
    miss family, miss home, feel alone, feel down, feel bad, feel low, no friend, stop worry, make friend,
    culture shock, addiction, drink much, flashback, worthless, miserable, despair, grief, mood,
    exhausted, feel empty, happy, crazy, bipolar, miss country, miss mother, tired, always angry;
  mental counseling therapy: psychologist, psychiatrist, therapist, counseling, someone talk;
  suicide mental crisis: suicide, die, kill myself, hurt myself, self harm, end life, live anymore;
  vaccination immunization: vaccine, shots, jab;`;

const SAFETY = `
  abuse violence: hit, beat, slap, punch, strangle, rape, assault, stalk, abuse, violence, jealous,
    partner hurt, partner threat, partner control, partner lock, partner shout, partner angry,
    partner kick, partner kill, afraid partner, leave partner, escape partner, forced marry, no let,
    slave, afraid ex, yell, insult, humiliate, bruise, partner drink, partner force, partner push,
    partner choke;
  separation divorce abuse: divorce, separated, break up, split up;
  asylum refugee protection: asylum, refugee, persecution, war, torture, flee, gang, militia, political,
    religion, gay, lesbian, lgbt, kill, danger country, safe country, unsafe country, afraid return,
    afraid go, no return, back country, return country, escape country, country arrest, bomb, army,
    soldier, taliban, regime, dictator, activist, life danger;
  police officer: cop, pull over;
  detention arrest: detained, jail, prison, custody, raid;
  deportation removal: deport, expelled, send back;
  undocumented status: no papers, no documents, no status, illegal, irregular, overstay;
  lawyer legal: lawyer, attorney, solicitor, advocate, barrister, sue, court, judge, appeal;
  scam fake fraud: scam, fraud, cheat, trick, phishing, legit, genuine, strange, weird, suspicious,
    conned;
  steal lose replace: robbed, theft, thief, pickpocket, steal;
  text message: sms, whatsapp, telegram;
  crypto investment: bitcoin, usdt, forex, trading;`;

const HOUSING = `
  rent home apartment: apartment, house, housing, room, studio, accommodation, condo, bedroom, roommate,
    flatmate, housemate, flatshare, place live, somewhere live;
  temporary hostel hotel: airbnb, hostel, motel, temporary place, short term;
  landlord: owner, landlady, property manager;
  lease tenancy: rent contract, rent agreement, lease, tenancy;
  eviction: kick out, throw out, change lock, lock out, landlord leave, owner leave, landlord out,
    no rent, behind rent, late rent, vacate, landlord sell, owner sell;
  repair: broken, fix, ceiling, window, oven, leak, mold, damp, heater, boiler, radiator, toilet,
    plumbing, pipe, roof, fridge, hot water, no heating, apartment cold, house cold, room cold, shower,
    sink, stove, elevator, flood, heating stop;
  pest repair: rat, mouse, mice, cockroach, roach, bedbug, bug, insect;
  deposit: landlord money, landlord keep, owner keep, bond;
  rent increase: raise rent, rent up, rent higher, rent rise;
  homeless shelter: homeless, nowhere, sleep street, live street, sleep outside, sleep car, sleep park,
    sleep rough, place sleep, no home, no house, no place, bed tonight, sleep tonight, sofa, couch, tent,
    live car, sleep station;
  food: hungry, starving, eat, groceries, meal, pantry;
  meal: lunch, breakfast, dinner, canteen;
  electricity energy utility: power, electric, light, gas, meter, utility;
  waste bin recycling: garbage, trash, rubbish, recycling;
  disconnection: cut off, shut off;`;

const WORK = `
  job: work, employment, vacancy, hiring, career, recruiter, waiter, cleaner, cashier, chef, programmer,
    developer;
  work: job;
  employer: manager, supervisor, company;
  wage pay: salary, wage, paycheck, paycheque, earn;
  minimum wage: low pay, pay hour, per hour;
  unpaid wage: underpaid, employer pay, no salary, employer money;
  dismissal fired unemployed: fired, sacked, laid off, lay off, layoff, redundant, redundancy, terminated,
    dismissed, lose job, lose work, company close, factory close, business close, contract end, job end,
    company let, employer let;
  unemployed: no job, out work;
  resign notice: quit;
  injury safety workplace: accident, injury, hurt work, hurt job, fall work, fall job, dangerous work;
  workplace worker: factory, warehouse, construction, restaurant, colleague, coworker, shift, cafe,
    kitchen work, farm, staff, restaurant owner, shop owner;
  discrimination harassment: racism, touch, bully, harass, discriminate, sexist;
  holiday leave: vacation, day off, time off;
  resume cv: resume, cv, cover letter;
  self employed freelance: freelancer, business, contractor, gig, uber, deliveroo, doordash;
  qualification recognize: degree, diploma, credential, equivalent, equivalency, transcript;
  profession qualification regulated: nurse, engineer, teacher, architect, electrician, plumber,
    accountant, physiotherapist, work doctor, doctor work, work dentist, work pharmacist, work lawyer,
    practice, practise, pharmacist, welder, mechanic, carpenter, hairdresser, surgeon, veterinarian,
    technician, profession;`;

const MONEY = `
  free afford cost: no money, no pay, expensive, cheap, afford;
  cost fee: price, cost, fee;
  low income benefit: poor, poverty, welfare, no income, no money, low salary, little money,
    financial help, government money, money government, state help;
  benefit allowance: benefit, allowance, subsidy;
  debt: owe, collector, bailiff, overdue, repay, pay back, bankrupt;
  loan credit borrow: loan, borrow, lend, mortgage;
  bank account: receive salary, receive pay, atm, debit, iban, savings;
  transfer remittance: wire, remit, send money, money home, western union, moneygram, remitly, worldremit,
    hawala, swift;
  money: dollar, euro, pound, cash, funds;
  currency exchange: change money, convert, rupee, peso, naira, yuan;
  grant aid loan: scholarship, bursary, pay study, pay university, pay college;
  pension retirement: pension, retire;`;

const FAMILY_AND_EDUCATION = `
  parent family: mother, father, grandmother, grandfather, grandma, grandpa, grandparent;
  relative family: brother, sister, sibling, cousin, uncle, aunt, nephew, niece;
  partner: boyfriend, girlfriend, fiance, fiancee, marry, wedding, ex;
  family reunion sponsor: reunite, reunification, bring partner, bring child, bring mother, bring father,
    bring parent, bring family, join partner, partner join, partner come, parent come, mother come;
  child: boy, girl, teen, teenager, toddler, baby;
  childcare nursery preschool: childcare, child care, nursery, kindergarten, preschool, creche,
    babysitter, nanny, childminder, toddler, look after, watch child, watch baby, mind baby, care baby,
    leave baby, leave child;
  school: child study, child education, child class, elementary, grade, classroom, homework;
  enrol register: enrol, register, registration, sign up, admission;
  university college: university, college, master, bachelor, phd, campus, undergraduate, postgraduate;
  student: study;
  study: student;
  language class course: learn, speak, language school, fluent, grammar, ielts, esl, esol;
  class course: class, course;
  interpreter translation: interpreter, translate, no understand, no speak;`;

const STATUS_AND_TRAVEL = `
  expire extend renew: expire, extend, renew, overstay, prolong, run out, stay longer, stay more,
    visa end, visa finish, permit end, permit finish, card finish, card end;
  permit: visa;
  visa: permit;
  document: papers, paperwork;
  citizen naturalization: citizen, nationality, naturalization;
  permanent: forever, pr, indefinite, settle, year residence, stay permanently;
  customs border: airport, luggage, suitcase, baggage, bag, declare, cigarettes, tobacco, alcohol,
    passport control, duty free, immigration desk;
  fly flight border: plane, airplane;
  belongings goods customs: furniture, shipping;
  pet animal: dog, cat, puppy;
  visit trip tourist: tourist, tourism, vacation, holiday, sightseeing, trip;
  arrive: landed;
  start: arrive, landed, begin;
  start moving: relocate, immigrate, emigrate, migrate, checklist, newcomer, first step, first week;
  drive car: car, vehicle, motorbike, motorcycle, truck, parking, speeding, traffic, plate, scooter,
    highway, petrol;
  transport bus train: bus, train, tram, metro, subway, underground, rail, commute, transit,
    transportation, fare, taxi;
  phone sim mobile: sim, esim, mobile, cell, roaming, call family, call home, call country, call abroad,
    local number;
  internet: wifi, broadband, router, fibre, fiber;
  foreign abroad overseas: foreign, abroad, overseas, home country, afghanistan, africa, algeria,
    bangladesh, brazil, brazilian, china, chinese, colombia, cuba, egypt, eritrea, ethiopia, ghana,
    guatemala, haiti, honduras, india, indian, indonesia, iran, iranian, iraq, italy, japan, kenya, korea,
    lebanon, mexico, mexican, morocco, moroccan, nepal, nigeria, nigerian, pakistan, pakistani, peru,
    philippines, filipino, poland, romania, russia, senegal, somalia, spain, sudan, syria, syrian,
    thailand, tunisia, turkey, turkish, ukraine, ukrainian, venezuela, vietnam, zimbabwe;`;

export const THESAURUS = parseTable(
  HEALTH + SAFETY + HOUSING + WORK + MONEY + FAMILY_AND_EDUCATION + STATUS_AND_TRAVEL,
);
