import {WEEKDAY_TERMS} from './times';

/** Words that change how much is taken, or by which route. */
export const DOSE_WORDS = `
  tab tabs tablets cap caps capsules pills puff puffs drop drops sachets spoon spoons tsp tbsp teaspoon
  teaspoons ml mg mcg gm iu unit units dose doses dosage half halve halved quarter double doubled triple
  extra additional another max maximum exceed taper tapper tapering tapered titrate reduce reducing decrease
  increase adjust gradually repeat again then skip omit except alternate alternately alt od bd bid tds
  tid qid qds qod eod tiw biw hs sos prn stat needed required necessary iv im sc intravenous intravenously sliding chart
  vein veins drip infusion नस split divide wean weaning tail lessen escalate uptitrate loading
  pause holiday dugni dugna dedh dhai ardha ardhi अर्धी अर्धा
  गोलियाँ चम्मच बूँद ख़ुराक मात्रा आधी आधा डेढ़ ढाई दुगनी दोगुनी घटाएँ बढ़ाएँ फिर दोबारा छोड़कर छोड़ ज़रूरत
  goli chammach aadhi aadha adhi phir dobara chhod chod zarurat jarurat`;

/** Words that say on which days, or when in the day. */
export const CALENDAR_WORDS = `
  once twice thrice times every daily today tomorrow tonight noon afternoon morning mornings evening evenings
  bedtime bed wk wks wkly year years yearly cycle period periods menses start starting begin onwards
  breakfast lunch dinner waking frequently often occasionally sometimes intermittently
  ${WEEKDAY_TERMS.flat().join(' ').replace(/\|/g, ' ')}
  बार हर रोज़ रोज़ाना दिन दिनों हफ़्ते हफ़्ता सप्ताह महीने महीना सुबह दोपहर शाम रात सोते सोने आज कल बजे शुरू माहवारी
  वेळा एकदा दोनदा सकाळी दुपारी संध्याकाळी रात्री तारीख़ परसों सवेरे
  tarikh tareekh parso savere sawere ekda donda vela sakali dupari ratri murai velai kaalai iravu
  dinamum roju rojuki sarlu udayam sakale rate savare sehri iftar dawn dusk sunrise sunset supper
  baar bar har roz roj din hafte hafta mahine subah dopahar shaam sham raat sote aaj kal baje`;

/** Numbers, short spans and order, which also describe things other than the dose. */
export const SPAN_WORDS = `
  one two three four five six seven eight nine ten twelve fifteen twenty thirty second seconds sec min mins
  minute minutes hour hours hourly hr hrs hrly overnight before after between during gap apart prior post following first last next
  एक दो तीन चार पाँच दस मिनट घंटे घंटा पहले बाद ek teen ghante pehle pahle baad`;

/** Words that make taking it depend on something. */
export const CONDITION_WORDS = `
  if when whenever unless until till only case according depending per while upon onset attack attacks episode
  need demand directed advised अगर यदि तो तभी तब जब तक हो होने अनुसार सिर्फ़ केवल agar tabhi jab tak ho hone sirf`;
