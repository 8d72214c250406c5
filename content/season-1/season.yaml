id: season-1
order: 1
name: Season One
title: Letters from Ullasay
releaseDate: 2027-01-01
premise: 'Ida Pask has never seen the sea, and has gone to keep a lighthouse. At home, a stroke has taken her father’s speech and his right hand. To teach the left, she paints him a picture with every letter and saws it into pieces. She has one rule: no letter until the picture is done.'
humanReview: null
acts:
  - title: The Warm Stove
    month: April
    chapters: 10
    question: Who kept the light for nineteen nights?
    askedIn: 2
  - title: Twenty Minutes
    month: May
    chapters: 10
    question: Why is every clock on the island fast?
    askedIn: 12
  - title: The Raven’s Character
    month: June
    chapters: 10
    question: Who is stealing small bright things?
    askedIn: 21
  - title: The Cup
    month: July
    chapters: 10
    question: Why do the best boats always come last?
    askedIn: 31
  - title: The Inspector
    month: August
    chapters: 10
    question: Which visitor is the Inspector?
    askedIn: 41
  - title: Windfalls
    month: September
    chapters: 10
    question: Who leaves apples on an island with no tree?
    askedIn: 51
  - title: The Night of Birds
    month: October
    chapters: 10
    question: Can she save the birds and keep the light?
    askedIn: 62
  - title: The Man with No Words
    month: November
    chapters: 10
    question: Who is the sailor washed ashore?
    askedIn: 71
  - title: Two Casks
    month: December
    chapters: 10
    question: Who took the oil, and will the light last?
    askedIn: 82
  - title: Dot
    month: January
    chapters: 10
    question: Will Dot forgive her?
    askedIn: 91
  - title: The Note
    month: February
    chapters: 10
    question: What is sounding under the headland?
    askedIn: 101
  - title: The Unwatched Lamp
    month: March
    chapters: 10
    question: Can she find a fault in the lamp that needs no keeper?
    askedIn: 112
  - title: By Return of Post
    month: April
    chapters: 10
    question: What do the pieces from home make?
    askedIn: 121
cast:
  - name: Ida Pask
    introduction: Tested lighthouse lenses for twelve years, a long way from the sea. Writes the letters.
    firstIn: 1
  - name: Father
    introduction: Abel Pask, pattern-maker. A stroke has taken his speech and his right hand. Does the jigsaws.
    firstIn: 1
  - name: Dot
    introduction: Ida’s sister, who nurses their father at Cradwell and reads the letters aloud.
    firstIn: 1
  - name: Mr Orde
    introduction: The old keeper whom Ida is sent to assist. Ties a label to everything.
    firstIn: 1
  - name: Mr Tibbet
    introduction: Purser of the mail steamer. Finishes a cake more often than a sentence.
    firstIn: 1
  - name: Jess Halcrow
    introduction: The island’s carter, and its most cheerful liar.
    firstIn: 1
  - name: Presently
    introduction: Jess’s pony, named for when things will arrive.
    firstIn: 1
  - name: Sundries
    introduction: The lighthouse cat. Has been fed.
    firstIn: 2
  - name: Mrs Rendall
    introduction: Postmistress and shopkeeper. Speaks in rulings.
    firstIn: 2
  - name: Crake
    introduction: The sexton, who can tell your height at a glance.
    firstIn: 2
  - name: Lowrie Yule
    introduction: A long red-haired lad of nineteen, full of questions.
    firstIn: 3
  - name: Granny Yule
    introduction: Lowrie’s grandmother, head of the knitters. Makes her own proverbs.
    firstIn: 4
  - name: Miss Umphray
    introduction: Schoolmistress and organist. Corrects grammar in emergencies.
    firstIn: 8
  - name: Erland Gunn
    introduction: The large boatbuilder. Says a word or two.
    firstIn: 8
  - name: Fergus Gunn
    introduction: The small boatbuilder. Says all the rest.
    firstIn: 8
  - name: Mr Hobday
    introduction: A seedsman’s traveller, who calls on Dot with pot plants.
    firstIn: 10
  - name: Mossie Halcrow
    introduction: Jess’s daughter, aged ten. Brings the milk and states facts.
    firstIn: 16
  - name: The Bailiff
    introduction: A raven, who calls daily and looks over the furniture.
    firstIn: 21
  - name: Mr Stroud
    introduction: A summer visitor who measures things and numbers his remarks.
    firstIn: 41
  - name: Miss Wintle
    introduction: A summer visitor with a net, a notebook and a carrying voice.
    firstIn: 41
  - name: Major Knapp
    introduction: A summer visitor who looks for dust and speaks in nouns.
    firstIn: 41
  - name: Nilo
    introduction: A shipwrecked sailor whose language nobody knows.
    firstIn: 75
