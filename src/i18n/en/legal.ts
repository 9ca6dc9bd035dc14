export const legal = {
  disclaimer: {
    title: 'Disclaimers',
    summary:
      'Rooflight shows public data, which may be late or incomplete. Verify with the official agency before you act.',
    sections: {
      independence: {
        title: 'An independent app',
        body: 'Rooflight does not represent any government. It is not affiliated with or endorsed by the NYC Taxi and Limousine Commission (TLC), the Department of Finance, the DMV or any rideshare company.',
      },
      results: {
        title: 'No result is official',
        body: 'A result does not prove that you may drive or that you owe nothing. TLC updates its lists about daily, the city adds new tickets about weekly, and DMV data can be over a month old.',
      },
      coverage: {
        title: 'What public data leaves out',
        body: 'Rooflight cannot see TLC summonses and points, your DMV driver license, insurance or tolls. It never signs in to a private portal.',
      },
      estimates: {
        title: 'Dates are estimates',
        body: 'Late fees, judgment dates and suggested deadlines are worked out from published rules. The date on your official notice is the one that counts. Nothing here is legal advice.',
      },
      exam: {
        title: 'Practice is not the exam',
        body: 'The questions are not those of the official exam, and a good score here does not guarantee that you will pass.',
      },
    },
  },
  dataSources: {
    title: 'Data sources',
    summary:
      'Results come from these official datasets. Rooflight selects and rewords the data. The agencies do not endorse Rooflight or vouch for what it shows.',
    publishers: {
      tlc: {
        title: 'NYC Taxi and Limousine Commission',
        body: 'Published on NYC Open Data (data.cityofnewyork.us) and updated about daily.',
      },
      finance: {
        title: 'NYC Department of Finance',
        body: 'Published on NYC Open Data. New tickets are added about weekly, and payments on most days.',
      },
      dmv: {
        title: 'New York State DMV',
        body: 'Published on Open NY (data.ny.gov) and updated about monthly.',
      },
    },
    datasets: {
      forHireDrivers: 'Active for-hire drivers',
      medallionDrivers: 'Active yellow cab drivers',
      forHireVehicles: 'Active for-hire vehicles',
      authorizedMedallions: 'Authorized medallions',
      inactiveMedallions: 'Inactive medallions',
      greenCabPermits: 'Green cab permits',
      applications: 'New driver applications',
      historicalApplications: 'Past driver applications',
      tickets: 'Parking and camera tickets',
      registrations: 'Vehicle registrations',
    },
    sections: {
      exam: {
        title: 'Exam questions',
        body: 'The practice questions and their Spanish versions were written with AI from TLC’s rules and guides, city and state law and other public references. Each one names its source. Rules change, so please report any that looks wrong.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Rooflight has no accounts, ads or tracking, and does not sell your data. Our server saves your profile’s numbers only for Rooflight Pro.',
    sections: {
      device: {
        title: 'On your phone',
        body: 'Your profile, results, alerts, deadlines, settings and exam progress are saved on your phone, and its backup may include them. Your deadlines and exam progress are never sent to us.',
      },
      checks: {
        title: 'When you run a check',
        body: 'The number goes to our server, which looks it up on the city’s open data site. A vehicle check also looks up the car’s VIN on the state’s site. Without Pro, our server saves neither the number nor the result.',
      },
      deviceId: {
        title: 'A random ID for your phone',
        body: 'Our server knows your phone by a random ID and the days it was first and last used. It deletes them after 180 days without use, unless you have an active purchase. It holds your IP address for up to an hour to limit abuse. Its logs have no plates, license numbers or IP addresses.',
      },
      monitoring: {
        title: 'With Rooflight Pro',
        body: 'To check for you every day, our server saves your numbers, their latest results, your alerts, your language and, if notifications are on, your phone’s notification address. The results can include your first name and last initial, your car’s VIN and your tickets.\n\nEach alert is deleted after 180 days, and all of this 30 days after the store confirms that your subscription has ended.\n\nAlerts travel through Apple or Google. They can name a ticket’s amount or a possible issue, but never a plate or license number.',
      },
      purchases: {
        title: 'Purchases',
        body: 'Apple or Google takes the payment, so we never see your card. Our server confirms a purchase with the store and saves its reference, type and dates until 90 days after the store confirms that it has ended. The exam unlock ends only with a refund.',
      },
      support: {
        title: 'When you report a problem',
        body: 'Your message is emailed to our support mailbox, with your email address and the details file if you add them. Our server then deletes its copy. The details file for a result holds that result, with its names and numbers. To have the email deleted too, write to us from Help and support in Settings.',
      },
      excludedData: {
        title: 'What we never ask for',
        body: 'Your Social Security or tax number, TLC or DMV passwords, bank details, driving record, identity documents or location.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'You can withdraw your consent at any time with “Delete all my data” in Settings. It erases Rooflight’s data from your phone at once, and from our server as soon as the app is open with a connection. Uninstalling the app does not erase the server’s data, and neither one cancels a subscription.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Use Rooflight for your own records, and verify what matters with the official agency.',
    sections: {
      permittedUse: {
        title: 'Your own records only',
        body: 'Look up only your own license and application, and a vehicle that you own or drive. Do not use Rooflight to follow other people, send automated requests or copy its questions. We may limit use that harms the service.',
      },
      warranty: {
        title: 'No guarantee',
        body: 'Rooflight is provided as is. Public data can be wrong or unavailable, and an alert or reminder can arrive late or not at all. You remain responsible for your licenses, tickets and deadlines. As far as the law allows, we are not liable for fines, lost income or other losses from relying on the app.',
      },
      subscription: {
        title: 'Rooflight Pro',
        body: 'Pro is a monthly or yearly subscription, charged to your App Store or Google Play account at the price shown before you buy. It renews automatically, and a free trial becomes a paid subscription, unless you cancel in the store at least 24 hours before the period ends. When Pro ends, daily checks, alerts and reminders stop, and your deadlines stay.',
      },
      examUnlock: {
        title: 'Exam unlock',
        body: 'The exam unlock is a one-time purchase, separate from Pro. It is study material: it does not replace the required course or the official exam.',
      },
      refunds: {
        title: 'Refunds and new phones',
        body: 'Apple and Google handle refunds under their own terms, which also apply to your purchases. On a new phone with the same store account, use Restore purchases in Settings.',
      },
      contact: {
        title: 'Contact',
        body: 'For questions about these terms or your privacy, write to us from Help and support in Settings.',
      },
    },
  },
} as const;
