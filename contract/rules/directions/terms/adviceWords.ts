/** Words that say nothing of how much of a medicine is taken, or when. */
export const ADVICE_WORDS = `
  a an the and or but to of in into on onto over under at by from for with without along via through using near
  around inside outside away off out up down below above behind beyond across about against as so than that this
  these it its is are be been being will would may might can could should must do does don t not no never none any
  all some both other your you his her their there has have if very too also well just even still already own each time
  please kindly always strictly strict important ensure make sure note caution warning carefully gently lightly
  thoroughly properly completely fully evenly liberally freely immediately urgently promptly soon directly

  take taken taking give given use used using apply applied applying put place insert instil swallow swallowed
  chew chewed chewing crush crushed break open suck sip sips drink drinking eat eating feed feeding mix mixed mixing
  dissolve dissolved dilute diluted add stir sprinkle shake rinse rinsing gargle gargles gargling swish spit wash
  washing clean cleaning cleanse wipe pat dry drying rub rubbing massage scratch scratching touch touching squeeze
  pick prick pinch press cover covered covering wrap wear wearing remove change keep kept store stored refrigerate
  refrigerated freeze protect discard throw boil boiled cooled soak elevate elevated elevation raise raised tilt lie
  lying sit sitting stand standing stay remain rise rest resting walk walking exercise exercises stretch lift lifting
  bend bending squat squatting climb climbing strain straining drive driving operate operating swim swimming travel
  work smoke smoking quit avoid restrict limit cut maintain follow monitor check record watch look report inform tell
  bring carry show consult call contact visit see come go return seek get treat share isolate breathe inhale exhale
  blow hold blink close rotate brush brushing shave bathe bath sponge sponging cause causes turn turns stain stains
  sting stings feel feels occur occurs appear appears develop develops persist persists worsen worsens improve
  improves settles subsides help helps prevent expect expected normal harmless safe burp breastfeed breastfeeding

  water milk curd curds yogurt yoghurt buttermilk lassi juice juices honey tea coffee cola soda lemon lime coconut
  fluid fluids liquid liquids soup ors alcohol beer wine tobacco gutka paan caffeine food foods meal meals snack
  snacks diet dairy product products fruit fruits vegetable vegetables veg nonveg non salad salads greens leafy banana
  bananas grapefruit orange citrus apple papaya rice khichdi dal pulses roti bread biscuit biscuits egg eggs meat
  fish seafood chicken cheese butter ghee oil nuts chocolate chocolates sweet sweets sugar jaggery glucose salt pickle
  pickles papad spice spices chilli chillies masala ice cream junk item items drinks intake protein fibre fiber fat
  carbohydrate carbs potassium sodium purine iron calcium zinc vitamin vitamins antacid antacids supplement supplements
  painkiller painkillers nsaid nsaids aspirin medicine medicines medication drug drugs antibiotic antibiotics steroid
  steroids tablet capsule syrup powder gel ointment lotion solution contents

  warm hot cold cool chilled lukewarm tepid plain fresh soft hard light heavy bland simple home homemade oily spicy
  fried fatty salty sour sugary acidic aerated raw green red black brown yellow dark white high low rich free full
  whole empty small large big thin thick loose tight wet damp moist sterile mild strong good bad healthy balanced
  adequate enough plenty lot lots diabetic renal cardiac upright flat straight direct bright external internal local
  broken infected painful swollen itchy affected involved exposed left right rt lt upper lower front outer inner
  sudden suddenly severe unusual metallic bitter drowsy sleepy dizzy pregnant

  skin hair scalp head face forehead cheek cheeks nose nostril nostrils eye eyes eyelid eyelids lid lids lashes ear
  ears mouth lip lips tongue gum gums tooth teeth throat neck shoulder shoulders arm arms armpit armpits axilla elbow
  elbows wrist wrists hand hands palm palms finger fingers nail nails chest breast breasts nipple nipples back spine
  waist abdomen stomach belly navel hip hips groin groins buttock buttocks gluteal deltoid thigh thighs knee knees leg
  legs calf shin ankle ankles foot feet heel heels sole soles toe toes web webs joint joints muscle muscles body fold
  folds anal anus perianal genital genitals area areas region part parts side sides site sites spot spots margin
  margins patches lesion lesions wound wounds ulcer ulcers rash rashes pimple pimples acne blister blisters boils wart
  warts corn scar cracks burns bite bites stitches dressing bandage crepe

  fever pain ache headache cough nausea vomiting diarrhoea diarrhea constipation acidity gastritis upset giddiness
  dizziness drowsiness sleepiness sedation weakness fatigue tremor tremors palpitation palpitations sweating swelling
  oedema edema itching redness burning irritation dryness peeling bleeding bruising jaundice allergy reaction symptom
  symptoms sore breath breathing breathlessness vision blurred blurring taste colour color coloured discolouration
  urine stool stools motion motions sputum blood bp pulse weight gain loss hypoglycaemia hypoglycemia pregnancy
  contraception condom condoms effect effects

  spacer mask inhaler rotahaler revolizer device neb nebuliser nebulizer dropper syringe needle needles pen applicator
  measuring cup glass bowl bottle mark tip cotton bud buds swab gauze cloth clothes clothing linen bedding bedsheets
  towel towels socks shoes footwear gloves stockings collar belt brace pillow diaper nappy soap shampoo moisturiser
  moisturizer sunscreen cosmetics makeup lens lenses glasses goggles screen screens mobile fridge refrigerator room
  temperature heat sun sunlight exposure fire flame dust pollen pets air steam vapour inhalation compress compresses
  compression fomentation pack saline hygiene physiotherapy yoga machinery machines vehicle weights stairs reach
  child children baby mother partner spouse family member members contacts household doctor nurse clinic hospital
  emergency reports readings diary log charting monitoring restriction packs fbs ppbs fasting

  पानी दूध दही छाछ शहद चाय कॉफ़ी जूस नींबू नारियल खाना खाने भोजन आहार फल सब्ज़ी सब्ज़ियाँ दाल चावल खिचड़ी नमक चीनी मीठा
  मिठाई तेल घी मिर्च मसाला मसालेदार तला तली भुना खट्टा खट्टी ठंडा ठंडी ठंडे गर्म गरम गुनगुना गुनगुने उबला उबले हल्का सादा साफ़
  सूखा सूखी चीज़ चीज़ें चीज़ों शराब धूम्रपान तंबाकू धूप धूल गाड़ी फ्रिज बच्चों दूर परहेज़ आराम सैर व्यायाम भाप सिकाई मालिश कुल्ला
  ग़रारे आँख आँखों कान नाक मुँह गले सिर चेहरे हाथ पैर पैरों घुटने घुटनों कमर पीठ पेट त्वचा घाव जगह दानों छालों बाएँ दाएँ नींद
  डॉक्टर दवा दवाई शीशी के की का को से में पर साथ और या न ना नहीं मत भी ही है हैं आ सकती सकता लें लेना दें खाएँ खायें पिएँ पियें
  पीना करें करना रखें रखना लगाएँ लगाना डालें बचें बचाएँ चलाएँ हिलाएँ हिलाकर चबाएँ चबाकर चूसें निगलें घोलकर मिलाकर धोएँ धोकर
  दिखाएँ मिलें अच्छी तरह ख़ूब खाली

  pani paani doodh dudh dahi shahad chai nimbu khana khane namak cheeni meetha tel mirch masala tala khatta thanda thandi
  garam gunguna gungune halka saaf sharab dhoop parhez aaram bhaap sikai malish kulla garare aankh kaan naak muh ghutne
  kamar pet khali jagah baayen daayen dawa dawai ke ki ka ko se me mein par pe saath sath aur ya na nahi mat hi hai
  lein lena khayein khaye piyein piye peena karein kare karna rakhein rakhe rakhna lagayein lagana bachein hilakar chabakar
  gholkar milakar khoob`;
