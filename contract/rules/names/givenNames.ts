import {soundsLikeOneOf} from './nameWord';

/**
 * Common given names that are a letter or two from another, as those of brothers, sisters and twins
 * often are. Two of them are two names, not one name and its slip. The list is model-labelled.
 */
export const isGivenName = soundsLikeOneOf(`ramesh rajesh rakesh ratnesh ritesh rupesh nagesh naresh
  nilesh nitesh nimesh mahesh manesh mangesh mukesh mitesh suresh sudesh sukesh dinesh dipesh divesh
  hitesh hiresh jitesh jignesh kamlesh kalpesh ganesh umesh yogesh lokesh manish satish harish girish
  amit ajit ankit arpit asit anil akhil anuj anup arun arjun amar aman amol atul anand sumit sujit
  sunil sushil sudhir sudip sandip sanjiv sanjay sanjit ranjit rajiv rajan raman ratan rajat rohit
  rohan roshan mohit mohan madan karan kiran kishan ketan kamal kapil vimal vipul vipin vinay vijay
  vinod vinit vikas vilas vishal vikram viraj virat nitin nikhil navin nayan naman niraj nirav pravin
  pradip pratap pratik pramod pranav pranay prakash prabhat prasad prashant tarun varun harshit harshil
  harshad aarav arnav aryan ayan ayush arush ansh anish advik advait atharv vihan vivan viyan ishan
  ishant riyan reyansh rehan daksh darsh dev lav kush yash ram raj ravi rishi raju ramu sonu monu
  rajendra ravindra narendra nagendra mahendra surendra jitendra devendra
  imran irfan ikram hasan husain rahim rahman karim kasim salim salman samir sabir sajid shahid zahid
  javed junaid arif asif atif adil amir anwar akbar akram aslam azhar faizan faisal farhan nasir nadim
  harprit harjit harjot harmit gurprit gurmit gurjit gurdip manprit manjit mandip manmit jasprit jasmit jasbir
  baljit balbir amandip amarjit navdip navjot
  anita amita ankita arpita anika anisha anusha anushka anjali anjana anju anu ananya anaya anya anvi avni
  aditi aarti asha usha uma alka amrita aruna archana aparna aradhya adhya sunita sumita sujata sushma
  sushmita sumitra suchitra sushila sarita savita sangita smita swati shweta sneha sonal sonam sonia
  sonali sita siya sima shila shalini shivani shanti shobha sudha sana sara saba saira sania safia sadia
  kavita kritika kartika kamla kamini komal kajal lata lalita lila lina mala maya mina mira mita mona mamta manju madhu
  megha monika manisha nita nina nila nisha nikita nishita namita neha nidhi nitu priya priti pinki puja
  pari rita rina rima riya richa ritu renu rekha radha rani rakhi ritika rashmi reshma roshni rohini rupa
  riddhi siddhi gita diya divya dipa dipti dipika dipali disha diksha hema hina jaya jiya jyoti tanvi
  tanya tanu tina vidya vinita vanita vimla vina kiara kavya navya myra ayesha alisha amina asma afrin
  nasrin nazia razia rabia farida farzana farhana fatima shabana shabnam zara zoya`);
