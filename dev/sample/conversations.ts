/** A channel, an opening message and its replies. `{a|b}` picks one; `{city}` is the author's. */
export type Conversation = [channel: string, opening: string, ...replies: string[]];

export const COMMUNITY_CONVERSATIONS: Conversation[] = [
  [
    'general',
    '{Morning|Hello|Hi} everyone! Just joined from {city}. I work on {payments|logistics|health records|a learning app}.',
    'Welcome aboard!',
  ],
  [
    'help',
    'How do you {name|version|document} colour tokens once dark mode arrives? #design #figma',
    'By role, never by hue. "Surface" survives a rebrand, "light grey" does not.',
    'That is going on our wall.',
  ],
  ['general', 'The {rain|traffic|heat} in {city} has opinions today. Working from home. #offtopic'],
  [
    'jobs',
    'We need a {senior|staff|founding} mobile engineer in {city}. Small team, {two|three} office days. #hiring #react_native',
  ],
  [
    'help',
    'Our list stutters on {budget|older} Android phones past {300|500|800} rows. Where would you look first? #react_native #performance',
    'Profile a release build first. Debug builds exaggerate everything.',
  ],
  [
    'showcase',
    'We cut {sign-up|checkout|booking} from {seven|six|five} screens to three, and completion rose {12|18|23}%. #ux_design #growth',
    'Which screen was hardest to let go of?',
  ],
  [
    'general',
    'Does anyone still run daily stand-ups, or have you all gone async?',
    'Async, with one call on {Mondays|Thursdays}.',
  ],
  [
    'events',
    'Breakfast #meetup in {city} this {Saturday|Sunday} at {8:30|9|10}. No talks, only filter coffee.',
    'Count me in.',
    'Can I bring a colleague?',
  ],
  [
    'help',
    'Per seat or per usage for a tool that {clinics|schools|small shops} buy? #pricing #startups',
    'Whichever they can predict. Surprise bills cost us two customers.',
  ],
  [
    'general',
    'Finished a book on {typography|negotiation|systems thinking} and want another like it. #books',
  ],
  [
    'showcase',
    'Three {icon|poster|dashboard} explorations from the weekend: https://example.com/gallery #designs',
  ],
  [
    'help',
    'Where do you recruit {shopkeepers|students|drivers} for interviews outside the metros? #research',
    'Local trade groups. Pay for their time and go in person.',
  ],
  [
    'general',
    'Thanks for all the advice {last week|yesterday}. We shipped it and nothing caught fire.',
  ],
  [
    'jobs',
    'I have {two|three} days a week free from next month for {brand|illustration|front-end} work. #freelance',
  ],
  ['general', 'हिंदी इंटरफ़ेस के लिए आप कौन सा फ़ॉन्ट इस्तेमाल करते हैं? #डिज़ाइन #typography'],
  [
    'showcase',
    'Our app now works end to end with a screen reader. It took {three|five} weeks and fixed plenty of other bugs. #accessibility',
  ],
  [
    'help',
    'Has anyone used a language model to sort {support tickets|survey answers|app reviews}? How did you check it? #ai',
    'We spot-check fifty a week and track where we disagree.',
  ],
  ['general', 'Looking for a quiet co-working desk in {city}. Any favourites?'],
  [
    'events',
    'Slides from my talk on {offline-first apps|release trains|feature flags}: https://example.com/slides #react_native #talks',
  ],
  [
    'general',
    'We closed our {pre-seed|seed} round! Happy to share the deck with anyone raising. #startups #funding',
    'Congratulations!',
  ],
  ['general', 'Is it only me, or does every {Friday|Monday} deploy take twice as long?'],
  [
    'showcase',
    'Released a small {date picker|chart|form} library today. Issues welcome. #open_source',
  ],
  [
    'jobs',
    'Product designer wanted in {city}, {3|4|5}+ years, to own our {merchant|patient|driver} app. #hiring #design',
  ],
  ['general', 'Power cut here, so I am on a hotspot for the {morning|afternoon}.'],
  [
    'events',
    'Portfolio review evening in {city} on {Thursday|Friday}. Twelve seats, bring one project. #meetup #design',
    'Saving a seat, thank you!',
  ],
  [
    'general',
    'Which {keyboard|chair|monitor} did you buy once and never regret?',
    'The boring one my office already had.',
  ],
];

export const INSTITUTE_CONVERSATIONS: Conversation[] = [
  [
    'general',
    'The {networks|databases|compilers} lab moves to room {204|311} this week. #timetable',
  ],
  [
    'placements',
    'Two studios are taking summer interns. Apply by {Monday|Friday}. #hiring #internships',
  ],
  ['general', 'Does anyone have notes from the {last|morning} lecture?', 'Uploading mine tonight.'],
  ['general', 'The interaction #design elective has {four|six} places left.'],
];
