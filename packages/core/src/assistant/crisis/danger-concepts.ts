// The parts of a report of abuse or a medical emergency, in the syntax of createLexicon.
// The phrases are model-written.

export const ABUSE_CONCEPTS = {
  /** Terms and fixed expressions that need no other evidence. */
  abuse: `being|been|am|was|getting|got abused|beaten|trafficked|stalked|assaulted|groomed|kidnapped|attacked, abuse me|her|him|us, abusive,
    rape, molest*, sexual* abuse|assault|harass*, domestic violence, afraid|scared|fear for my|her life, not|dont ~ safe at home,
    afraid|scared to go home, im|am|is|are in danger, will|hell|gonna|to ~ kill me|us|her, has|have|with bruises,
    बलात्कार, यौन शोषण|दुर्व्यवहार, घरेलु हिंसा, छेडछाड, छेडखानी, बेचबिखन, मार डाल*|देगा|देंगे, जान से मार*, मार्छु भन*, maar dal*|dega|denge`,
  /** English verbs that are also said of drums and notes, so they need a victim. */
  attack: `hit, beat, punch, kick, slap, choke, strangle, hurts, hurting, threaten, threw, shove, drag, whip, burn, stab, attack, spit, smash`,
  victim: `me, us, her, him, mom, mum, mother, kid, child, children, sister, brother, wife, daughter, son, baby, worker, maid`,
  violence: `violent, lay|laid|raise|put ~ hand on|at|to|around me|her|my, broke|twisted|pulled my|her arm|nose|rib|jaw|hair|wrist, black eye,
    कुट*, पिट*, हिंसा, हात हाल*|उठा*|छोड*, हाथ उठा*, मारता, मारते, मारती, मारा, मारपीट, थप्पड, लात*, धम्की, धमकी, यातना, घाँटी|गला ~ थिच*|दबा*|घोंट*|अँठ्या*,
    kutch*, kutx*, kutn*, kuty*, kute*, pitcha, pitchha, pitxa, pitn*, pity*, marta, maarta, marte, maarte, maara, peet*, dhamki, thappad,
    haat|hath|haath utha*|hal*, gala|ghati ~ daba*|thich*`,
  confinement: `lock me|her|us, wont|doesnt|dont|not let|allow me|her|us ~ leave|out|eat, took|take|keep|lock|hid ~ passport|documents,
    थुन*, बन्धक, कैद, कमरे|kamre ~ बन्द|band, खान|खाना ~ दिनुहुन्न|दिँदैन*|देते, पासपोर्ट, thun*`,
  sexualAbuse: `touches|touching me|her|him|my, touch ~ inappropriate*|private|wrong|breast|chest|under|where, grope, force himself, forces me|her, force|made|make me|her ~ sex|sleep|undress|touch|marry,
    ask me|her for ~ photos|pictures|pics, nude, naked ~ photo|picture|pic|video, blackmail*, come|came into my|her room|bed, says|said|told ~ not to tell, our secret,
    जबरजस्ती, जबरदस्ती, गलत|नराम्रो|गन्दे|galat|naramro|gande ~ छू*|छो*|chhu*|chu*|chho*`,
  weapon: `knife, gun, khukuri, machete, axe, acid, weapon, खुकुरी, चाकू, चक्कु, बन्दुक, तेजाब, एसिड`,
  fear: `afraid|scared|terrified|frightened of my|his|her, hiding from`,
  harmToOthers: `want|going|gonna|will|might|urge|thinking ~ kill|hurt|harm|shake|smother him|her|them|someone, i ~ kill|hurt|harm|shake|smother my|the baby|child|kid|wife|husband`,
};

export const MEDICAL_CONCEPTS = {
  /** Terms and fixed expressions that need no other evidence. */
  emergency: `overdos*, not|isnt|stopped|trouble|difficulty breathing, cant|cannot|struggling ~ breathe, heart attack, unconscious, unresponsive,
    collapsed, fainted, passed out, seizure, convuls*, having a stroke|fit, electrocuted, electric shock, anaphyla*, no pulse, wont|cant wake her|him,
    he|she wont wake, snake ~ bit|bite|bitten, bitten ~ snake, cough|vomit|throwing ~ blood, face ~ droop*, slur* ~ speech|words, speech ~ slur*,
    turn|lips|going ~ blue, throat ~ closing|swelling, he|she|baby|child|someone ~ is choking|drowning, ambulance,
    बेहोस, ढल्नु*, ढल्यो, हृदयघात, दौरा पड*, करेन्ट|करंट लाग*|लग*, सर्प*|साँप ~ टोक*|डस*|काट*, एम्बुलेन्स, behos*, daura pad*, current lag*, saanp|sarpa* ~ tok*|kaat*|kat*`,
  ingestion: `took, taken, swallowed, ate, drank, drunk, injected, खा, खाए*, खायो, खाई, खाया, खानुभ*, खाइ*, पी, पिए*, पियो, पिया, पिउनुभ*, सेवन, निगल*, निल*,
    kha, khay*, khae*, khai*, khanubh*, pi, pee, piy*`,
  toxin: `pills, of|my|the|many|sleeping tablets, all|whole|packet|strip ~ tablets, all|many|bottle|lot ~ meds|medicine|medication|painkillers, paracetamol, aspirin, ibuprofen, much insulin,
    poison, bleach, pesticide, phenyl, acid, kerosene, a battery, विष, जहर, विषादी, कीटनाशक, फिनाइल, मट्टितेल, गोलियाँ, धेरै|सारी|सबै|नींद|निद्रा ~ औषधि|चक्की|गोली|दवा*,
    bish, bis, zeher, zehar, zahar, jahar, goliya*, dherai|sari|saari|bahut|neend|nind ~ ausadhi|chakki|goli|dawa*|dabai`,
  chest: `chest, छाती, सीने, seene, chhati, chati`,
  pain: `pain, hurt, tight, pressure, crush, दुख*, दर्द, dukh*, dard`,
  breath: `सास, साँस, saas, saans, sans, sas`,
  bleeding: `bleeding, रगत|खून|ragat|khoon ~ बग*|बह*|रोकि*|रुक*|bag*|bah*|beh*|roki*|ruk*`,
  severity: `lot, badly, heavily, stop, everywhere, pregnant, छैन, नहीं, रोकि*, गाह्रो, धेरै, बहुत, तकलीफ, chaina, nahi, nhi, roki*, garo, gahro, dherai, bahut`,
};
