import { createWordSet } from '../tokens/wordLists';

/** What people pay for, so that "haircut 30" is money and "Apollo 13" is not. Singular forms. */
export const EXPENSE_NOUNS = createWordSet(`
  breakfast brunch lunch dinner supper meal food snack takeout takeaway delivery grocery
  groceries supermarket market bakery butcher deli restaurant cafe café diner canteen bar pub
  coffee latte cappuccino espresso tea boba smoothie juice drink beer wine cocktail
  pizza burger sandwich sushi kebab burrito taco ramen curry salad bagel dessert gelato
  taxi cab uber lyft ride fare bus train tram metro subway ferry shuttle flight airfare
  transport transit toll parking gas petrol diesel fuel charging carwash tire tyre oil wash
  hotel hostel motel airbnb campsite rental luggage souvenir tour
  rent mortgage electricity electric power heating water utilities utility internet
  broadband phone cable insurance tax bill fee fine penalty charge premium copay
  deductible subscription membership dues tuition loan installment payment expense purchase
  total cost tip donation charity tithe gift present flower postage stamp shipping printing
  doctor dentist vet optician pharmacy prescription medicine meds vitamin therapy physio
  chiropractor massage haircut barber hairdresser salon manicure pedicure nail spa gym yoga
  pilates lesson daycare childcare nursery babysitter sitter nanny tutor diaper groomer
  plumber electrician mechanic handyman locksmith cleaner gardener mover repair service
  cleaning laundry laundromat tailor storage hardware furniture supplies paint plant
  shopping clothes clothing shoe sneaker boot jacket coat jeans shirt dress makeup toiletries
  book textbook magazine newspaper stationery toy headphone charger laptop cigarette
  ticket movie cinema theater theatre concert museum zoo bowling admission entry pass
  litter battery batteries bulb mattress sofa bike glasses contacts perfume share split
  allowance money deposit venmo zelle paypal ink cake bread milk produce fruit meat
  amazon costco target walmart ikea aldi lidl tesco sainsbury's kroger safeway walgreens cvs depot
  starbucks mcdonald's mcdonalds chipotle doordash deliveroo netflix spotify hulu shell
  visa mastercard amex
`);

export const INCOME_NOUNS = createWordSet(`
  salary wage wages paycheck paycheque payday payroll income earnings bonus commission
  refund rebate reimbursement cashback dividend dividends interest royalty royalties payout
  pension stipend scholarship winnings tips freelance overtime sale sales inheritance gig
  tutoring babysitting consulting benefit benefits win prize
`);

/** Those whose payment is the user's income: "the client paid 500". */
export const PAYER_NOUNS = createWordSet(`
  client clients customer customers tenant tenants lodger roommate employer boss buyer
  insurer gig job
`);

/** Words that make a number in their sentence a score or a measurement. */
export const MEASUREMENT_WORDS = createWordSet(`
  weigh weighs weighed weighing weight gained ounces lift lifted bench benched squat
  squats deadlift test exam quiz midterm essay score scored rating grade temperature fever
  pressure pulse sugar glucose cholesterol a1c bmi gpa steps pushups reps pace height
  password passcode pin code combination version odometer mileage reading time
  count headcount attendance quantity qty rank streak year born sleep slept golf
  oven wifi checkout meeting
`);

/** Nouns that a route or a service number follows: "bus 14", "flight 212". */
export const NUMBERED_SERVICES = createWordSet(
  'bus train tram flight ferry ticket lesson book pass entry',
);

/** Nouns that a reference number follows: "paid invoice 1042". */
export const NUMBERED_DOCUMENTS = createWordSet(
  'invoice order check cheque receipt claim',
);

/** Nouns whose "for" counts people: "a table for 6". */
export const PARTY_SIZE_NOUNS = createWordSet('table reservation room');

/** Words after an amount that leave it the last thing said about it. */
export const AMOUNT_TRAILERS = createWordSet(`
  total altogether cash plus including incl even net gross
`);

/** What stands between a label and its amount: "taxi, 45". */
export const LABEL_SEPARATORS = createWordSet(', - : = ( +');

export function isMoneyNoun(word) {
  return (
    INCOME_NOUNS.has(word) ||
    EXPENSE_NOUNS.has(word) ||
    (word.endsWith('s') && EXPENSE_NOUNS.has(word.slice(0, -1)))
  );
}
