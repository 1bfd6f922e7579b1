import type { TermTable } from './termTable';

export const NORTH_AMERICAN_TERMS: TermTable = {
  countries: ['US', 'CA', 'PR'],
  qualifiers: {
    income: `irs treas, ssa treas, soc sec, unemployment, gusto, adp, paychex, remote deposit, mobile deposit, check deposit, canada fed`,
    transfer: `amex epayment, american express ach, discover e payment, citi autopay, citi card online, capital one mobile pmt, capital one online pmt, capital one autopay, capital one mobile pymt, chase card, applecard gsbank, barclaycard, bk of amer visa, synchrony bank, keep the change`,
    cash: `abm`,
  },
  merchants: {
    food: `chick fil a, panera, sonic drive, arbys, dairy queen, jack in the box, in n out, whataburger, culvers, zaxbys, bojangles, raising canes, wingstop, panda express, qdoba, del taco, el pollo loco, carls jr, hardees, white castle, little caesars, jimmy johns, jersey mikes, firehouse subs, potbelly, sweetgreen, cava, olive garden, applebees, chilis, red lobster, red robin, texas roadhouse, longhorn, cheesecake factory, cracker barrel, ihop, dennys, waffle house, pf changs, buffalo wild, peets, dutch bros, caribou, blue bottle, philz, jamba, crumbl, cold stone, auntie annes, seamless, caviar, skipthedishes, harveys, swiss chalet, a&w, second cup, the keg, first watch, smoothie king, tropical smoothie, bob evans, golden corral, perkins, steak n shake, churchs chicken, captain ds, long john silver, moes, noodles & co, mod pizza, papa murphys, mcalisters, jasons deli, schlotzskys, portillos, torchys, habit burger, freddys, cook out, krystal, hooters, yard house, bjs restaurant, carrabbas, bonefish, einstein bros, scooters coffee, biggby, st hubert, mary browns, boston pizza, booster juice, quiznos, blimpie, fazolis, taco johns, sbarro, round table, ruby tuesday, chuys, cheddars, nathans`,
    groceries: `kroger, safeway, albertsons, publix, wegmans, trader joe*, h e b, meijer, hy vee, food lion, giant eagle, giant food, stop & shop, shoprite, hannaford, harris teeter, ralphs, vons, fred meyer, king soopers, frys food, smiths food, qfc, winco, sprouts, winn dixie, piggly wiggly, jewel osco, marianos, market basket, price chopper, save a lot, save mart, stater bros, raleys, schnucks, food 4 less, smart & final, fresh market, h mart, 99 ranch, sams club, samsclub, bjs wholesale, freshdirect, shipt, blue apron, total wine, bevmo, loblaws, sobeys, no frills, real canadian, superstore, freshco, food basics, save on foods, iga, provigo, maxi, farm boy, longos, lcbo, saq, couche tard, ingles, weis, patel brothers, tops market, big y, shaws, star market, wegman, brookshire*, dillons, cub foods, fareway, festival foods, pick n save, lowes foods, food city, food depot, grocery outlet, natural grocers, fresh thyme, tom thumb, randalls, pavilions, bashas, vallarta, northgate, el super, fiesta mart, key food, foodtown, gelsons, erewhon, lunds, dierbergs, rouses, zehrs, fortinos, super c, thrifty foods`,
    transport: `sunoco, valero, citgo, marathon petro, speedway, arco, conoco, phillips 66, sinclair, murphy usa, quiktrip, racetrac, sheetz, wawa, caseys, maverik, kwik trip, loves travel, costco gas, petro canada, ultramar, husky, mta, omny, metrocard, nyct, bart, clipper, caltrain, cta, ventra, metra, mbta, septa, wmata, smartrip, marta, trimet, orca, nj transit, njt, lirr, amtrak, greyhound, megabus, e zpass, ezpass, fastrak, sunpass, txtag, ipass, parkmobile, spothero, impark, citi bike, divvy, waymo, evgo, electrify america, jiffy lube, valvoline, autozone, oreilly auto, advance auto, napa auto, pep boys, firestone, dmv, ttc, presto, translink, stm, via rail, 407 etr, kum & go, buc ees, kwik star, getgo, royal farms, cumberland farms, thorntons, ampm, flying j, cenex, holiday stations, murphy express, ez tag, hctra, ntta, peach pass, good to go, laz, sp plus, ace parking, park whiz, meineke, take 5, les schwab, mavis, safelite, maaco, aamco, go transit, compass card, oc transpo, parknyc, nycdot, union 76`,
    housing: `greystar, avalonbay, equity residential, invitation homes, appfolio, rentcafe, bilt rent, mr cooper, pennymac, loandepot, mtg, public storage, extra space, orkin, terminix`,
    utilities: `comcast, xfinity, verizon, vzwrlss, at&t, spectrum, cox comm, centurylink, frontier comm, optimum, google fi, google fiber, mint mobile, boost mobile, cricket, us cellular, directv, dish network, pg&e, pgande, con ed, coned, con edison, comed, edison, sdg&e, socalgas, ladwp, pse&g, peco, bge, pepco, fpl, georgia power, duke energy, dominion, national grid, eversource, xcel, entergy, ameren, dte, centerpoint, atmos, nicor, puget sound, american water, republic services, rogers, bell canada, telus, fido, koodo, videotron, hydro, enbridge, fortisbc, epcor, enmax, salt river proj, srp, aps electric, nv energy, pacificorp, rocky mtn power, alabama power, cps energy, txu, reliant, firstenergy, aep, ppl, smud`,
    shopping: `target, best buy, bestbuy, home depot, lowes, menards, harbor freight, tractor supply, macys, nordstrom, kohls, jcpenney, dillards, bloomingdales, saks, neiman marcus, tj maxx, tjmaxx, marshalls, homegoods, ross stores, ross dress, burlington stores, old navy, banana republic, j crew, american eagle, abercrombie, hollister, urban outfitters, anthropologie, forever 21, dsw, zappos, wayfair, crate & barrel, pottery barn, west elm, williams sonoma, bed bath, bath & body, dollar tree, dollar general, family dollar, five below, big lots, michaels, hobby lobby, joann, staples, office depot, barnes & noble, gamestop, newegg, micro center, b&h photo, rei, dicks sporting, academy sports, bass pro, cabelas, petco, petsmart, chewy, poshmark, canadian tire, dollarama, winners, hudsons bay, rona, sport chek, cdn tire, goodwill, savers, belk, boscovs, sierra trading, ollies, true value, sherwin williams, floor & decor, at home store, world market, party city, guitar center, half price books, books a million, carters, famous footwear, madewell, aritzia, scheels, giant tiger, homesense, simons, home hardware, kirklands, lands end, ll bean, eddie bauer, ann taylor, talbots, hot topic, container store, la z boy`,
    health: `cvs, walgreens, rite aid, duane reade, kaiser, labcorp, quest diag, one medical, citymd, teladoc, zocdoc, goodrx, express scripts, optum, mychart, lenscrafters, warby parker, gnc, equinox, orangetheory, soulcycle, peloton, ymca, banfield, shoppers drug, rexall, jean coutu, london drugs, goodlife, life time, vca, minuteclinic, medexpress, concentra, aspen dental, pure barre, eos fitness, pharmaprix, uniprix, lifelabs`,
    entertainment: `amc, regal, fandango, alamo drafthouse, cineplex, seatgeek, vivid seats, axs, dave & busters, six flags, seaworld, bowlero, draftkings, fanduel, chuck e cheese, main event, round 1, harkins, marcus theat, cedar point, busch gardens, sky zone, tickpick, gametime`,
    subscriptions: `siriusxm, sling, fubo, espn, roku, philo, starz, crave, walmart plus`,
    travel: `southwes*, allegiant, hawaiian air, porter air, air transat, hampton inn, courtyard, la quinta, doubletree, fairmont, orbitz, travelocity, hotwire, hopper, turo, alamo rent, national car, tsa precheck, united com, united 016*`,
    education: `navient, nelnet, mohela, sallie mae, aidvantage, dept education, college board, kindercare, bright horizons`,
    insurance: `geico, state farm, allstate, progressive, liberty mutual, usaa p&c, farmers ins, travelers, lemonade, aetna, anthem, blue cross, blue shield, bcbs, humana, unitedhealth*, delta dental, aflac, new york life, northwestern mutual, the hartford, amica, manulife, sun life, intact, belairdirect, icbc, nationwide p&c, nationwide ins, erie ins, american family, amfam, safeco, auto owners, root ins, mutual of omaha, primerica, ambetter, trupanion`,
    taxes: `irs, usataxpymt, franchise tax, us treasury, eftps, county treasurer, nys dtf, cra, canada revenue, revenu quebec`,
    gifts: `st jude, united way, salvation army, aclu, aspca, 1 800 flowers, ftd, hallmark, edible arrangements`,
    transfer: `vanguard, fidelity, fid bkg, schwab, robinhood, etrade, betterment, wealthfront, acorns, wealthsimple, questrade, tfsa, rrsp, roth ira`,
  },
  hints: {
    food: `tst, sonic`,
    groceries: `giant, acme, smiths`,
    transport: `marathon, pilot, gulf, qt`,
    travel: `delta`,
    health: `dds, md pc, md pa, md inc, md llc, dmd`,
    insurance: `ins, mutual`,
  },
};

export const COMMONWEALTH_TERMS: TermTable = {
  countries: ['GB', 'IE', 'AU', 'NZ', 'SG'],
  qualifiers: {
    income: `dwp, hmrc, universal credit, centrelink`,
    transfer: `barclaycard, isa, saver, round up, premium bonds, ns&i`,
    transport: `pfs, pay at pump`,
    taxes: `council tax`,
    cash: `lnk, notemachine, cardtronics`,
  },
  merchants: {
    food: `greggs, costa, caffe nero, itsu, leon, wasabi, yo sushi, gails, zizzi, prezzo, pizza express, franco manca, dishoom, wetherspoon, greene king, toby carvery, harvester, brewdog, tortilla, supermacs, insomnia, hungry jacks, guzman y gomez, red rooster, grilld, oporto, menulog, boost juice, kopitiam, toast box, ya kun, zambrero, nero, chopstix, wimpy, beefeater, brewers fayre, miller & carter, slug & lettuce, all bar one, frankie & bennys, bella italia, bakers delight, gloria jeans, sushi hub, schnitz`,
    groceries: `sainsbury*, asda, morrison*, waitrose, ocado, iceland, co op, coop, m&s, marks & spencer, budgens, londis, nisa, costcutter, farmfoods, booths, supervalu, dunnes, centra, woolworths, coles, iga, foodworks, harris farm, dan murphys, bws, countdown, pak n save, new world, ntuc, drakes, foodland, liquorland, four square, premier stores, one stop, scotmid, mccolls, majestic wine`,
    transport: `tfl, oyster, national rail, lner, gwr, avanti, scotrail, southeastern, thameslink, northern rail, crosscountry, greater anglia, swr, national express, stagecoach, arriva, first bus, metrolink, addison lee, ncp, ringgo, justpark, dart charge, dvla, kwik fit, halfords, mfg, applegreen, maxol, irish rail, leap card, luas, eflow, opal, myki, transportfornsw, translink, linkt, ampol, z energy, smrt, simplygo, comfortdelgro, stgcoach, citylink, south western rail`,
    housing: `openrent, foxtons, savills, ray white, strata`,
    utilities: `british gas, octopus, ovo, scottish power, sse, bulb, utilita, shell energy, thames water, severn trent, anglian water, yorkshire water, southern water, welsh water, wessex water, bt group, bt, ee, h3g, three co, giffgaff, virgin media, sky digital, talktalk, plusnet, hyperoptic, tesco mobile, tv licen*, electric ireland, bord gais, eir, telstra, optus, agl, tpg, sydney water, spark nz, south west water, northumbrian water, affinity water`,
    shopping: `argos, john lewis, currys, next retail, tk maxx, b&q, wickes, screwfix, toolstation, homebase, dunelm, the range, b&m, home bargains, poundland, wilko, waterstones, wh smith, sports direct, river island, new look, matalan, boohoo, selfridges, harrods, debenhams, pets at home, smyths, penneys, bunnings, kmart, big w, myer, david jones, jb hi fi, harvey norman, officeworks, cotton on, the iconic, the works, hobbycraft, ryman, poundstretcher, clarks, schuh, river isl, jd williams, very co uk, ao com, woodies, rebel sport, the good guys, reject shop, mitre 10, briscoes, the warehouse, fat face, white stuff, superdry, mountain warehouse, go outdoors`,
    health: `boots, superdrug, nhs, holland & barrett, vision express, nuffield, david lloyd, priceline pharm, terrywhite, medicare`,
    entertainment: `vue, picturehouse, everyman, curzon, see tickets, dice fm, national trust, english heritage, alton towers, sky bet, paddy power, ladbrokes, william hill, hoyts, ticketek, sportsbet, golden village`,
    subscriptions: `now tv, britbox, the guardian, the times, stan com, binge, kayo, foxtel`,
    travel: `premier inn, travelodge, jet2, loveholidays, on the beach, virgin australia, air new zealand, webjet, scoot, stena line`,
    insurance: `admiral, direct line, churchill, hastings direct, legal & general, esure, vitality, petplan, vhi, laya, nrma, aami, medibank, hcf, youi`,
    taxes: `hmrc, revenue commissioners, ato, iras, inland revenue`,
    gifts: `moonpig, card factory, cancer research, british heart, macmillan, rspca, nspcc, rnli, bloom & wild`,
    transfer: `vanguard, hargreaves, moneybox, nutmeg, freetrade, aj bell, commsec`,
  },
  hints: {
    food: `arms, kings head, queens head, red lion, white hart, royal oak, rose & crown, white horse, the crown, the plough, the swan`,
    utilities: `sky, three`,
    shopping: `next`,
    taxes: `council`,
  },
};
